import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  HintLine,
  PasswordField,
  ScreenLayout,
  TextField,
} from '../../components';
import limits from '../../domain/limits.json';
import { useSessionActions } from '../../hooks/sessionHooks';
import { useSyncValue } from '../../hooks/syncHooks';
import { spacing } from '../../theme';
import ConnectionNeededScreen from './ConnectionNeededScreen';
import { getSignInErrorMessage } from './getSignInErrorMessage';
import SignInHeader from './SignInHeader';

/** Takes the credentials that the processor issued. */
const SignInScreen = () => {
  const { t } = useTranslation('session');
  const isConnected = useSyncValue('isConnected');
  const { signIn } = useSessionActions();
  const passwordRef = useRef(null);
  const [username, setUsername] = useState('');
  const [password, setPassword] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [failure, setFailure] = useState(null);

  const usernameError = username.trim() === '' && t('username_required');
  const passwordError = password === '' && t('password_required');

  const handleSubmit = async () => {
    setHasSubmitted(true);
    setFailure(null);
    if (usernameError || passwordError || isSigningIn) {
      return;
    }
    setIsSigningIn(true);
    const { error } = await signIn({ username, password });
    setFailure(error);
    setIsSigningIn(false);
  };

  if (!isConnected) {
    return <ConnectionNeededScreen />;
  }
  return (
    <ScreenLayout
      header={<SignInHeader />}
      footer={
        <Button
          label={t('sign_in')}
          isBusy={isSigningIn}
          onPress={handleSubmit}
        />
      }
    >
      <View style={styles.introduction}>
        <AppText role="heading" variant="title">
          {t('sign_in')}
        </AppText>
        <AppText color="textSecondary">{t('introduction')}</AppText>
      </View>
      <TextField
        label={t('username')}
        icon="person-outline"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        maxLength={limits.credentials.username.maxLength}
        returnKeyType="next"
        submitBehavior="submit"
        value={username}
        error={hasSubmitted && usernameError}
        onChangeText={setUsername}
        onSubmitEditing={() => passwordRef.current.focus()}
      />
      <PasswordField
        ref={passwordRef}
        returnKeyType="go"
        value={password}
        error={
          failure
            ? getSignInErrorMessage(t, failure)
            : hasSubmitted && passwordError
        }
        onChangeText={setPassword}
        onSubmitEditing={handleSubmit}
      />
      <HintLine icon="help-circle-outline" message={t('forgotten_password')} />
    </ScreenLayout>
  );
};

export default SignInScreen;

const styles = StyleSheet.create({
  introduction: { gap: spacing.xxs, paddingTop: spacing.sm },
});
