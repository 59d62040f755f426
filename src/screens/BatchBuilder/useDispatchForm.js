import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { AppState } from 'react-native';
import {
  getDispatchDetails,
  isDispatchValueTooLong,
} from '../../domain/dispatchDetails';
import { getChangedValues } from '../../domain/textInput';
import { useBatchActions } from '../../hooks/batchHooks';
import { useDependencies } from '../../hooks/useDependencies';
import { createTimer } from '../../utils/createTimer';

const AUTOSAVE_DELAY_MS = 400;

/**
 * Edits a draft's dispatch fields. Typed text is saved after a pause, on blur,
 * when the app leaves the foreground and on unmount. Until its field is saved
 * and blurred, it takes precedence over the stored value, so a sync cannot
 * overwrite it. Text that is too long to store stays on screen as `tooLongField`.
 */
export const useDispatchForm = batch => {
  const { clock } = useDependencies();
  const { editBatch } = useBatchActions();
  const [typedValues, setTypedValues] = useState({});
  const [editedField, setEditedField] = useState(null);
  const unsavedValuesRef = useRef({});
  const batchId = batch.id;

  const saveValues = useCallback(async () => {
    const values = unsavedValuesRef.current;
    if (Object.keys(values).length === 0) {
      return true;
    }
    const { isSuccess } = await editBatch({ batchId, ...values });
    if (isSuccess) {
      unsavedValuesRef.current = getChangedValues(
        values,
        unsavedValuesRef.current,
      );
    }
    return isSuccess;
  }, [batchId, editBatch]);

  const autosaveTimer = useMemo(
    () => createTimer(clock, saveValues),
    [clock, saveValues],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', saveValues);
    return () => {
      subscription.remove();
      autosaveTimer.cancel();
      saveValues();
    };
  }, [autosaveTimer, saveValues]);

  const changeField = (field, text) => {
    setTypedValues(values => ({ ...values, [field]: text }));
    if (!isDispatchValueTooLong(field, text)) {
      unsavedValuesRef.current = { ...unsavedValuesRef.current, [field]: text };
      autosaveTimer.start(AUTOSAVE_DELAY_MS);
    }
  };

  const isUnstored = ([field, text]) =>
    field in unsavedValuesRef.current || isDispatchValueTooLong(field, text);

  /** Saves, shows the stored values again, and resolves to whether the save succeeded. */
  const finishEditing = async () => {
    setEditedField(null);
    const isSaved = await saveValues();
    setTypedValues(values =>
      Object.fromEntries(Object.entries(values).filter(isUnstored)),
    );
    return isSaved;
  };

  return {
    values: { ...getDispatchDetails(batch), ...typedValues },
    editedField,
    tooLongField: Object.keys(typedValues).find(field =>
      isDispatchValueTooLong(field, typedValues[field]),
    ),
    startEditing: setEditedField,
    changeField,
    finishEditing,
  };
};
