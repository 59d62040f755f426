import { useTranslation } from 'react-i18next';
import { Button, RadioCard, SectionHeading, useDialog } from '../../components';
import { useSessionActions } from '../../hooks/sessionHooks';
import { LANGUAGES } from '../../i18n';

/** Returns the current `languageName`, and `openLanguagePicker`, which stores the choice. */
export const useLanguagePicker = () => {
  const { t, i18n } = useTranslation('session');
  const { openSheet } = useDialog();
  const { saveLanguage } = useSessionActions();

  const openLanguagePicker = async () => {
    const language = await openSheet(close => (
      <>
        <SectionHeading title={t('language')} />
        {LANGUAGES.map(({ code, name }) => (
          <RadioCard
            key={code}
            title={name}
            isSelected={code === i18n.language}
            onPress={() => close(code)}
          />
        ))}
        <Button
          variant="outline"
          label={t('common:action.close')}
          onPress={close}
        />
      </>
    ));
    if (language) {
      await saveLanguage({ language });
    }
  };

  return {
    languageName: LANGUAGES.find(({ code }) => code === i18n.language).name,
    openLanguagePicker,
  };
};
