import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  SectionHeading,
  SplitRow,
  SyncStateChip,
} from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import GroupedRow from '../common/GroupedRow';
import { getMainOperation, getOperationTitle } from './operationText';

/** A bin or batch with queued operations. The first row carries the section's heading. */
const WaitingEntryRow = ({ entry, isFirst, isLast }) => {
  const { t } = useTranslation('sync');
  const { formatTime } = useFormatters();
  const { entity, record, operations } = entry;
  const detail =
    entity === 'bin'
      ? record.binTypeName
      : t('common:bin_count', { count: record.binCount });

  return (
    <View style={styles.section}>
      {isFirst && (
        <SectionHeading title={t('waiting')} caption={t('oldest_first')} />
      )}
      <GroupedRow isFirst={isFirst} isLast={isLast} style={styles.row}>
        <AppText variant="bodyStrong">
          {getOperationTitle(t, entry, getMainOperation(operations))}
        </AppText>
        <SplitRow>
          <AppText
            variant="caption"
            color="textSecondary"
          >{`${formatTime(operations[0].createdAt)} · ${detail}`}</AppText>
          <SyncStateChip isPlain syncState="pending" />
        </SplitRow>
      </GroupedRow>
    </View>
  );
};

export default memo(WaitingEntryRow);

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  row: { padding: spacing.cardPadding },
});
