import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useSession } from '../hooks/sessionHooks';
import i18n from '../i18n';
import { useFailureToast } from '../screens/common/useFailureToast';
import SignInScreen from '../screens/SignIn/SignInScreen';
import LaunchScreen from '../screens/Startup/LaunchScreen';
import StorageErrorScreen from '../screens/Startup/StorageErrorScreen';
import { useTheme } from '../theme';
import SignedInStack from './SignedInStack';

const SignedInNavigator = () => {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer theme={theme}>
      <SignedInStack />
    </NavigationContainer>
  );
};

const COMPONENTS_BY_STATUS = {
  starting: LaunchScreen,
  storageError: StorageErrorScreen,
  signedOut: SignInScreen,
  signedIn: SignedInNavigator,
};

/** Shows the part of the app that the session status calls for, in the stored language. */
const RootNavigator = () => {
  const { status, language } = useSession();
  useFailureToast();

  useLayoutEffect(() => {
    if (language) {
      i18n.changeLanguage(language);
    }
  }, [language]);

  const Content = COMPONENTS_BY_STATUS[status];
  return <Content />;
};

export default RootNavigator;
