import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme';
import Card from '../content/Card';
import SplitRow from '../layout/SplitRow';
import BinStatusChip from '../status/BinStatusChip';
import SyncStateChip from '../status/SyncStateChip';
import BinIdentity from './BinIdentity';
import BinThumbnail from './BinThumbnail';

/** A bin in a list. `onPress(bin)` must be stable for memoisation to apply. */
const BinListRow = ({ bin, onPress }) => (
  <Card
    hasError={bin.syncState === 'conflict'}
    style={styles.row}
    onPress={() => onPress(bin)}
  >
    <BinThumbnail />
    <SplitRow style={styles.details}>
      <BinIdentity bin={bin} />
      <View style={styles.statuses}>
        <BinStatusChip status={bin.status} />
        <View style={styles.syncState}>
          <SyncStateChip isPlain syncState={bin.syncState} />
        </View>
      </View>
    </SplitRow>
  </Card>
);

export default memo(BinListRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.row,
  },
  details: { flex: 1 },
  statuses: { gap: spacing.xs },
  syncState: { alignSelf: 'flex-end', paddingHorizontal: 6 },
});
