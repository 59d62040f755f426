import { useTranslation } from 'react-i18next';
import { BinThumbnail, RadioCard, SectionHeading } from '../../components';

/** One radio card for each bin type in `options`, a result of `useBinTypeOptions`. */
const BinTypePicker = ({
  options: { binTypes, lastBinTypeId },
  value,
  onChange,
}) => {
  const { t } = useTranslation('registerBin');

  return (
    <>
      <SectionHeading title={t('type.heading')} />
      {binTypes.map(({ id, name, binCount }) => (
        <RadioCard
          key={id}
          left={<BinThumbnail size="medium" />}
          title={name}
          subtitle={
            id === lastBinTypeId
              ? t('type.used_last')
              : t('type.on_farm', { total: binCount })
          }
          isSelected={id === value}
          onPress={() => onChange(id)}
        />
      ))}
    </>
  );
};

export default BinTypePicker;
