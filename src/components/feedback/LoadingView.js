import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { spacing, useTheme } from '../../theme';

/** A spinner that fills the body. */
const LoadingView = () => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={t('loading')}
      size="large"
      color={colors.primary}
      style={styles.spinner}
    />
  );
};

export default LoadingView;

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: spacing.xxxl },
});
