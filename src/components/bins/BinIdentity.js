import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '../base/AppText';

/** A bin's code and type. Tag A identifies a bin that has no code yet. */
const BinIdentity = ({ bin, titleVariant = 'rowTitle' }) => {
  const { t } = useTranslation();

  return (
    <View>
      <AppText variant={titleVariant}>{bin.code || t('pending_code')}</AppText>
      <AppText variant="bodySecondary" color="textSecondary">
        {bin.binTypeName}
      </AppText>
      {!bin.code && (
        <AppText variant="tagIdSmall" color="textSecondary">
          {bin.tagA}
        </AppText>
      )}
    </View>
  );
};

export default BinIdentity;
