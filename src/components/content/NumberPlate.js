import { StyleSheet, View } from 'react-native';

import { radii, spacing, useThemedStyles } from '../../theme';
import AppText from '../base/AppText';

/** A vehicle `registration` drawn as a number plate. */
const NumberPlate = ({ registration }) => {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.plate}>
      <AppText variant="label" color="onPlate" style={styles.text}>
        {registration}
      </AppText>
    </View>
  );
};

export default NumberPlate;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    plate: {
      alignSelf: 'flex-start',
      maxWidth: '100%',
      paddingHorizontal: spacing.sm,
      borderWidth: 1,
      borderColor: colors.onPlate,
      borderRadius: radii.plate,
      backgroundColor: colors.plate,
    },
    text: { letterSpacing: 0.5 },
  });
