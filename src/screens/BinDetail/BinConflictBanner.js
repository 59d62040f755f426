import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { getRefusalMessage } from '../common/refusalText';

const getDuplicateMessageKey = replacement => {
  if (!replacement) {
    return 'conflict.other_farm';
  }
  return replacement.isUsable
    ? 'conflict.own_farm'
    : 'conflict.own_farm_dispatched';
};

/** Explains a bin's refused operation. `sharedTagLetter` names the tag that its replacement has. */
const BinConflictBanner = ({
  bin: { refusedOperation, replacement },
  sharedTagLetter,
}) => {
  const { t } = useTranslation('bins');
  const navigation = useNavigation();
  const refusalMessage = getRefusalMessage(t, refusedOperation);

  if (refusedOperation.refusal.reason !== 'duplicate_tag') {
    return (
      <Banner
        tone="danger"
        icon="warning"
        title={t('conflict.refused')}
        message={refusalMessage}
        onPress={() => navigation.navigate('SyncDetails')}
      />
    );
  }
  return (
    <Banner
      isAlert
      tone="danger"
      icon="warning"
      title={refusalMessage}
      message={t(getDuplicateMessageKey(replacement), {
        letter: sharedTagLetter,
        code: replacement?.bin.code,
      })}
    />
  );
};

export default BinConflictBanner;
