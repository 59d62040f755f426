import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components';
import { useActionFailure } from '../../hooks/useServiceAction';

/** Returns the text that explains why an action was not saved. */
export const getFailureMessage = (t, error) =>
  t([`common:error.${error.reason}`, 'common:error.not_saved']);

/** Shows a toast for each failed action whose screen does not show the error itself. */
export const useFailureToast = () => {
  const { t } = useTranslation();
  const { showToast } = useToast();
  useActionFailure(
    useCallback(
      error =>
        showToast({ tone: 'danger', message: getFailureMessage(t, error) }),
      [showToast, t],
    ),
  );
};
