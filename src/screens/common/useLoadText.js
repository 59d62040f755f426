import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';

/** Returns a function that describes a load, for example "44 bins · 13.2 t est.". */
export const useLoadText = () => {
  const { t } = useTranslation();
  const { formatTonnes } = useFormatters();

  return ({ binCount, estimatedWeightKg }) => {
    const weight = t('weight_estimated_short', {
      weight: formatTonnes(estimatedWeightKg),
    });
    return `${t('bin_count', { count: binCount })} · ${weight}`;
  };
};
