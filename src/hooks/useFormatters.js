import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatters } from '../i18n/formatters';
import { useDependencies } from './useDependencies';

/** Returns the date and number formatters of the current language. */
export const useFormatters = () => {
  const { clock } = useDependencies();
  const { language } = useTranslation().i18n;
  return useMemo(() => createFormatters(language, clock), [language, clock]);
};
