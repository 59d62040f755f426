import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Card, ErrorLine, LabeledValue, SplitRow } from '../../components';
import { useSession } from '../../hooks/sessionHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { radii, spacing, useTheme, useThemedStyles } from '../../theme';
import DispatchValue from './DispatchValue';
import DocketBinGroups from './DocketBinGroups';
import FieldGrid from './FieldGrid';

const NOTCH_SIZE = 20;

const Perforation = () => {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);

  return (
    <View aria-hidden style={styles.perforation}>
      <View style={styles.notch} />
      <View style={styles.dashes}>
        <Svg width="100%" height={2}>
          <Line
            x1={0}
            y1={1}
            x2="100%"
            y2={1}
            stroke={colors.borderStrong}
            strokeDasharray="6 5"
          />
        </Svg>
      </View>
      <View style={styles.notch} />
    </View>
  );
};

/** A batch's dispatch details and its bin codes by type, drawn as a paper docket. */
const DocketCard = ({ batch, dispatchNumberError }) => {
  const { t } = useTranslation();
  const { formatTonnes } = useFormatters();
  const { farm } = useSession();
  const styles = useThemedStyles(createStyles);

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <SplitRow>
          <DispatchValue
            batch={batch}
            field="fruitDispatchNumber"
            variant="title"
          />
          <LabeledValue
            variant="title"

            label={t('weight_estimated', {
              weight: formatTonnes(batch.estimatedWeightKg),
            })}
            value={t('bin_count', { count: batch.binCount })}
          />
        </SplitRow>
        {dispatchNumberError && <ErrorLine message={dispatchNumberError} />}
      </View>
      <FieldGrid>
        <DispatchValue batch={batch} field="haulierName" />
        <DispatchValue batch={batch} field="vehicleReg" />
        <DispatchValue batch={batch} field="driverName" />
        {farm && (
          <LabeledValue
            label={t('review:grower_code')}
            value={farm.growerCode}
          />
        )}
        {batch.notes !== '' && (
          <DispatchValue batch={batch} field="notes" variant="bodySecondary" />
        )}
      </FieldGrid>
      {batch.bins.length > 0 && (
        <>
          <Perforation />
          <DocketBinGroups bins={batch.bins} />
        </>
      )}
    </Card>
  );
};

export default DocketCard;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: { gap: 0, padding: 0, overflow: 'hidden' },
    heading: {
      gap: spacing.xs,
      paddingHorizontal: spacing.cardPadding,
      paddingVertical: spacing.md,
      backgroundColor: colors.primarySoft,
    },
    perforation: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      marginHorizontal: -NOTCH_SIZE / 2,
    },
    notch: {
      width: NOTCH_SIZE,
      height: NOTCH_SIZE,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.pill,
      backgroundColor: colors.background,
    },
    dashes: { flex: 1 },
  });
