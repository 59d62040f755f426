import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconDialog, PasswordField } from '../../components';
import { useSession, useSessionActions } from '../../hooks/sessionHooks';
import { useSyncValue } from '../../hooks/syncHooks';
import { getSignInErrorMessage } from './getSignInErrorMessage';

/** Asks for the signed-in account's password so that the queue can resume. */
const SessionExpiredDialog = ({ onClose }) => {
  const { t } = useTranslation('session');
  const { user } = useSession();
  const pendingCount = useSyncValue('pendingCount');
  const { renewSession } = useSessionActions();
  const [password, setPassword] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);
  const [isSigningIn, setIsSigningIn] = useState(false);

  const handleSubmit = async () => {
    if (password === '') {
      setErrorMessage(t('password_required'));
      return;
    }
    setIsSigningIn(true);
    const { isSuccess, error } = await renewSession({ password });
    setIsSigningIn(false);
    if (isSuccess) {
      onClose();
    } else {
      setErrorMessage(
        error.status === 401
          ? t('expired.wrong_password')
          : getSignInErrorMessage(t, error),
      );
    }
  };

  const request = t('expired.message', {
    name: user.displayName.split(' ')[0],
  });
  const reassurance =
    pendingCount > 0 ? ` ${t('expired.pending', { count: pendingCount })}` : '';

  return (
    <IconDialog
      icon="lock-closed"
      title={t('expired.title')}
      message={request + reassurance}
    >
      <PasswordField
        returnKeyType="go"
        value={password}
        error={errorMessage}
        onChangeText={setPassword}
        onSubmitEditing={handleSubmit}
      />
      <Button
        label={t('expired.sign_in')}
        isBusy={isSigningIn}
        onPress={handleSubmit}
      />
      <Button
        variant="outline"
        label={t('expired.keep_working')}
        onPress={onClose}
      />
    </IconDialog>
  );
};

export default SessionExpiredDialog;
