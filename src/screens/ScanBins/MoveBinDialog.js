import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Icon, IconDialog } from '../../components';
import { radii, spacing, useThemedStyles } from '../../theme';
import { getBinName } from '../common/binText';

const BatchAfterMove = ({ batchNumber, binCount }) => {
  const { t } = useTranslation('scanning');
  const styles = useThemedStyles(createStyles);

  return (
    <View accessible style={styles.batch}>
      <AppText variant="bodyStrong" align="center">
        {t('common:batch_name', { number: batchNumber })}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('move.will_have', { count: binCount })}
      </AppText>
    </View>
  );
};

/** Asks whether to take a bin from another draft. Closes with `moveOne`, `moveAll` or nothing. */
const MoveBinDialog = ({
  result: { bin, binCount, sourceBatch },
  batchNumber,
  onClose,
}) => {
  const { t } = useTranslation('scanning');
  const styles = useThemedStyles(createStyles);
  const source = { number: sourceBatch.localNumber };

  return (
    <IconDialog
      icon="swap-horizontal"
      title={t('move.title', source)}
      message={t('move.message', { bin: getBinName(bin) })}
    >
      <View style={styles.preview}>
        <BatchAfterMove
          batchNumber={sourceBatch.localNumber}
          binCount={sourceBatch.binCount - 1}
        />
        <Icon name="arrow-forward" color="primary" />
        <BatchAfterMove batchNumber={batchNumber} binCount={binCount + 1} />
      </View>
      <Button
        label={t('move.confirm', { number: batchNumber })}
        onPress={() => onClose('moveOne')}
      />
      <Button
        variant="soft"
        label={t('move.confirm_all', source)}
        onPress={() => onClose('moveAll')}
      />
      <Button
        variant="outline"
        label={t('move.cancel', source)}
        onPress={onClose}
      />
    </IconDialog>
  );
};

export default MoveBinDialog;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    preview: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.lg,
      borderRadius: radii.row,
      backgroundColor: colors.surfaceMuted,
    },
    batch: { flex: 1 },
  });
