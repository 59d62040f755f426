import { useWindowDimensions } from 'react-native';

import Illustration from '../base/Illustration';

const MIN_REGULAR_WINDOW_WIDTH = 360;

const SIZES = {
  small: { name: 'bin', regularWidth: 56, narrowWidth: 44 },
  medium: { name: 'bin', regularWidth: 92, narrowWidth: 64 },
  large: { name: 'binWithTags', regularWidth: 120, narrowWidth: 80 },
};

/** The picture of a bin. On a narrow phone it leaves more width for text. */
const BinThumbnail = ({ size = 'small' }) => {
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
  const { name, regularWidth, narrowWidth } = SIZES[size];

  return (
    <Illustration name={name} width={isNarrow ? narrowWidth : regularWidth} />
  );
};

export default BinThumbnail;
