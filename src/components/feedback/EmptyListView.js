import { useWindowDimensions } from 'react-native';

import Illustration from '../base/Illustration';
import IconBadge from '../content/IconBadge';
import MessageView from './MessageView';

const DISC_TO_WINDOW_HEIGHT_RATIO = 0.28;
const BIN_TO_DISC_RATIO = 0.86;

/** The MessageView of a list without rows. It shows `icon`, or else a bin. */
const EmptyListView = ({ icon, ...messageProps }) => {
  const discSize = useWindowDimensions().height * DISC_TO_WINDOW_HEIGHT_RATIO;

  const graphic = icon ? (
    <IconBadge icon={icon} size={discSize / 2} />
  ) : (
    <IconBadge size={discSize}>
      <Illustration name="binWithTags" width={discSize * BIN_TO_DISC_RATIO} />
    </IconBadge>
  );

  return <MessageView graphic={graphic} {...messageProps} />;
};

export default EmptyListView;
