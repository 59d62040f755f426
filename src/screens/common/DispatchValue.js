import { useTranslation } from 'react-i18next';
import { LabeledValue, NumberPlate } from '../../components';
import { FIELD_LABEL_KEYS } from './dispatchText';

/** One dispatch field of a batch, read-only, with a dash when it is empty. */
const DispatchValue = ({ batch, field, variant }) => {
  const { t } = useTranslation();
  const value = batch[field];

  return (
    <LabeledValue
      label={t(FIELD_LABEL_KEYS[field])}
      variant={variant}
      value={value || '–'}
    >
      {field === 'vehicleReg' && value ? (
        <NumberPlate registration={value} />
      ) : null}
    </LabeledValue>
  );
};

export default DispatchValue;
