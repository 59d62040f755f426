import { StyleSheet, View } from 'react-native';

import { spacing, useThemedStyles } from '../../theme';
import AppText from '../base/AppText';
import Icon from '../base/Icon';
import Card from '../content/Card';

/** One large option of a radio group. `left` holds its picture. */
const RadioCard = ({ title, subtitle, left, isSelected, onPress }) => {
  const styles = useThemedStyles(createStyles);

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selected]}
      onPress={onPress}
    >
      <View style={styles.content}>
        {left}
        <View style={styles.text}>
          <AppText variant="rowTitle">{title}</AppText>
          {subtitle ? (
            <AppText variant="bodySecondary" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={30}
        color={isSelected ? 'primary' : 'borderStrong'}
      />
    </Card>
  );
};

export default RadioCard;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.md,
    },
    selected: {
      borderColor: colors.primary,
      backgroundColor: colors.primarySoft,
      boxShadow: `0 0 0 1px ${colors.primary}`,
    },
    content: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
    },
    text: { gap: spacing.xxs, maxWidth: '100%', paddingLeft: spacing.xs },
  });
