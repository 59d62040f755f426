import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import AppText from '../base/AppText';
import SplitRow from '../layout/SplitRow';

/** The heading above a group of cards, with an optional `caption`. */
const SectionHeading = ({ title, caption }) => (
  <SplitRow style={styles.row}>
    <AppText role="heading" variant="heading">
      {title}
    </AppText>
    {caption && (
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
    )}
  </SplitRow>
);

export default SectionHeading;

const styles = StyleSheet.create({
  row: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
