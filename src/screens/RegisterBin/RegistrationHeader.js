import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, IconButton, ScreenHeader } from '../../components';
import { radii, spacing, useThemedStyles } from '../../theme';
import { STEPS } from './useRegistration';

const getStepIcon = (index, currentIndex) => {
  if (index === currentIndex) {
    return 'radio-button-on';
  }
  return index < currentIndex ? 'checkmark-circle' : 'ellipse-outline';
};

/** The title and the step indicator of a registration. */
const RegistrationHeader = ({ step, binTypeName }) => {
  const { t } = useTranslation('registerBin');
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const currentIndex = STEPS.indexOf(step);
  const progressText = t('progress', {
    number: currentIndex + 1,
    total: STEPS.length,
  });

  return (
    <ScreenHeader
      title={t('common:action.register_bin')}
      subtitle={
        step === 'type' ? progressText : `${progressText} · ${binTypeName}`
      }
      right={
        <IconButton
          icon="close"
          label={t('common:action.close')}
          onPress={navigation.pop}
        />
      }
      onBack={navigation.goBack}
    >
      <View aria-hidden style={styles.steps}>
        {STEPS.map((name, index) => (
          <View key={name} style={styles.step}>
            <View
              style={[styles.bar, index <= currentIndex && styles.reachedBar]}
            />
            <View style={styles.label}>
              <Icon
                name={getStepIcon(index, currentIndex)}
                size={16}
                color={
                  index <= currentIndex ? 'headerProgress' : 'onHeaderMuted'
                }
              />
              <AppText
                variant={name === step ? 'label' : 'bodySecondary'}
                color={name === step ? 'onHeader' : 'onHeaderMuted'}
              >
                {t(`step.${name}`)}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </ScreenHeader>
  );
};

export default RegistrationHeader;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    steps: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: spacing.sm,
      padding: spacing.xs,
      paddingBottom: 0,
    },
    step: { flexGrow: 1, minWidth: '28%', gap: spacing.sm },
    bar: {
      height: 6,
      borderRadius: radii.pill,
      backgroundColor: colors.headerDivider,
    },
    reachedBar: { backgroundColor: colors.headerProgress },
    label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  });
