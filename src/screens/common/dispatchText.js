import limits from '../../domain/limits.json';
import { MAX_BINS_PER_BATCH } from '../../domain/submission';

/** The translation key of each dispatch field's label. */
export const FIELD_LABEL_KEYS = {
  fruitDispatchNumber: 'common:field.dispatch_number',
  haulierName: 'common:field.haulier',
  vehicleReg: 'common:field.vehicle_registration',
  driverName: 'common:field.driver',
  notes: 'common:field.notes',
};

const REQUIRED_KEYS = {
  fruitDispatchNumber: 'review:blocker.dispatch_number_required',
  haulierName: 'review:blocker.haulier_required',
  vehicleReg: 'review:blocker.vehicle_required',
};

/** Says what to do about a blocker from `validateSubmission`. */
export const getBlockerMessage = (t, { field, reason, batchNumber }) => {
  if (reason === 'required') {
    return t(REQUIRED_KEYS[field]);
  }
  if (reason === 'invalid_format') {
    const { minLength = 0, maxLength } = limits.batch[field];
    const key =
      field === 'fruitDispatchNumber'
        ? 'dispatch_number_format'
        : 'text_length';
    return t(`review:blocker.${key}`, { minLength, maxLength });
  }
  return t(`review:blocker.${reason}`, {
    number: batchNumber,
    limit: MAX_BINS_PER_BATCH,
  });
};
