import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import BinStatusChip from '../status/BinStatusChip';
import BinThumbnail from './BinThumbnail';

/** The large picture of a bin beside `children` and its `status`. */
const BinSummary = ({ status, children }) => (
  <View style={styles.summary}>
    <BinThumbnail size="large" />
    <View style={styles.details}>
      {children}
      <BinStatusChip status={status} />
    </View>
  </View>
);

export default BinSummary;

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  details: { gap: spacing.sm, maxWidth: '100%' },
});
