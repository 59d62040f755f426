import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing, useThemedStyles } from '../../theme';
import { useScaledWindowSize } from '../common/useScaledWindowSize';

const CELL_PADDING = 10;
const MIN_WIDTH_FOR_ONE_ROW = 340;

/** The four counts in Home's header. Without `summary` they show a dash. */
const FarmCounts = ({ summary }) => {
  const { t } = useTranslation('home');
  const { formatNumber } = useFormatters();
  const styles = useThemedStyles(createStyles);
  const isOneRow = useScaledWindowSize().width >= MIN_WIDTH_FOR_ONE_ROW;
  const counts = [
    {
      name: 'registered',
      icon: 'pricetag',
      count: summary?.binCounts.registered,
    },
    { name: 'draft', icon: 'create', count: summary?.batchCounts.draft },
    {
      name: 'submitted',
      icon: 'paper-plane',
      count: summary?.batchCounts.submitted,
    },
    {
      name: 'accepted',
      icon: 'checkmark-circle',
      count: summary?.batchCounts.accepted,
    },
  ];

  return (
    <View style={styles.clip}>
      <View style={styles.row}>
        {counts.map(({ name, icon, count = 0 }) => (
          <View
            key={name}
            accessible
            style={[styles.cell, !isOneRow && styles.halfWidthCell]}
          >
            <View style={styles.value}>
              <AppText variant="statValue" color="onHeader">
                {summary ? formatNumber(count) : '–'}
              </AppText>
              <Icon name={icon} size={15} color="headerProgress" />
            </View>
            <AppText variant="caption" color="onHeaderMuted">
              {t(`count.${name}`, { count })}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
};

export default FarmCounts;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    // The negative margin hides the divider of the first cell in each wrapped line.
    clip: { overflow: 'hidden' },
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      rowGap: spacing.sm,
      marginLeft: spacing.xs - CELL_PADDING,
    },
    cell: {
      flexGrow: 1,
      paddingLeft: CELL_PADDING,
      borderLeftWidth: 1,
      borderColor: colors.headerDivider,
    },
    halfWidthCell: { minWidth: '50%' },
    value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  });
