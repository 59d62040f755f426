import { getFailureMessage } from '../common/useFailureToast';

const KEYS_BY_STATUS = {
  400: 'session:refusal.wrong_credentials',
  401: 'session:refusal.wrong_credentials',
  403: 'session:refusal.account_disabled',
  429: 'session:refusal.too_many_attempts',
};

/** Explains a failure of `signIn` or `renewSession`. */
export const getSignInErrorMessage = (t, error) =>
  error.name === 'ApiError'
    ? t(KEYS_BY_STATUS[error.status] ?? 'session:refusal.unreachable')
    : getFailureMessage(t, error);
