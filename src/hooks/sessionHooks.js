import { useSelector } from 'react-redux';
import { hasPermission } from '../domain/permissions';
import { eraseLocalData, startApp } from '../services/lifecycleService';
import { renewSession, saveLanguage, signIn } from '../services/sessionService';
import { useServiceAction } from './useServiceAction';

/** Returns the session state. `farm` is null until the first sync downloads it. */
export const useSession = () => useSelector(state => state.session);

/** Tells whether the signed-in user's role has a permission. */
export const usePermission = permission =>
  useSelector(state => hasPermission(state.session.user?.role, permission));

/** Returns the session services as actions; see `useServiceAction`. */
export const useSessionActions = () => ({
  signIn: useServiceAction(signIn, { isErrorHandled: true }),
  renewSession: useServiceAction(renewSession, { isErrorHandled: true }),
  saveLanguage: useServiceAction(saveLanguage),
  restartApp: useServiceAction(startApp),
  eraseLocalData: useServiceAction(eraseLocalData),
});
