import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  AppText,
  HeaderSurface,
  IconButton,
  Illustration,
  Logo,
} from '../../components';
import { spacing } from '../../theme';
import { useLanguagePicker } from '../common/useLanguagePicker';
import { useScaledWindowSize } from '../common/useScaledWindowSize';

// With less room the illustration would push the form out of view.
const MIN_HEIGHT_FOR_ILLUSTRATION = 740;

/** The logo, name and field illustration above the sign-in form. */
const SignInHeader = () => {
  const { t } = useTranslation('session');
  const { width } = useWindowDimensions();
  const { height } = useScaledWindowSize();
  const { openLanguagePicker } = useLanguagePicker();
  const hasIllustration = height >= MIN_HEIGHT_FOR_ILLUSTRATION;

  return (
    <HeaderSurface>
      <View
        style={[styles.content, hasIllustration && styles.illustratedContent]}
      >
        <View style={styles.brand}>
          <Logo size={hasIllustration ? 84 : 56} />
          <View style={styles.name}>
            <AppText
              variant="display"
              color="onHeader"
              allowFontScaling={false}
            >
              {t('common:app_name')}
            </AppText>
            <AppText color="onHeaderMuted">{t('descriptor')}</AppText>
          </View>
          <IconButton
            icon="language"
            label={t('language')}
            onPress={openLanguagePicker}
          />
        </View>
        <AppText variant="heading" color="onHeader">
          {t('tagline')}
        </AppText>
      </View>
      {hasIllustration && <Illustration name="fieldRows" width={width} />}
    </HeaderSurface>
  );
};

export default SignInHeader;

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.screenGutter },
  illustratedContent: {
    gap: spacing.xxl,
    paddingTop: spacing.xxl,
    paddingBottom: 0,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
