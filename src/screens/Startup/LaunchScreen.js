import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components';
import { useThemedStyles } from '../../theme';

/** Continues the native launch screen until the database is open. */
const LaunchScreen = () => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={styles.screen}
    >
      <Logo size={112} />
    </View>
  );
};

export default LaunchScreen;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.headerStart,
    },
  });
