import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  CenteredMessage,
  Illustration,
  ScreenLayout,
  useToast,
} from '../../components';
import { useSyncActions } from '../../hooks/syncHooks';
import SignInHeader from './SignInHeader';

/** Replaces the sign-in form while there is neither a session nor a network. */
const ConnectionNeededScreen = () => {
  const { t } = useTranslation('session');
  const { showToast } = useToast();
  const { checkConnection } = useSyncActions();

  const handleRetry = async () => {
    if (!(await checkConnection())) {
      showToast({ tone: 'warning', message: t('offline.still_offline') });
    }
  };

  return (
    <ScreenLayout
      header={<SignInHeader />}
      footer={
        <Button
          icon="refresh"
          label={t('common:action.try_again')}
          onPress={handleRetry}
        />
      }
    >
      <Card style={styles.card}>
        <CenteredMessage
          graphic={<Illustration name="offline" width={128} />}
          title={t('offline.title')}
          message={t('offline.message')}
        />
      </Card>
    </ScreenLayout>
  );
};

export default ConnectionNeededScreen;

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
});
