import { useTranslation } from 'react-i18next';
import { ErrorView, ScreenLayout } from '../../components';

/** The error boundary's fallback. */
const CrashScreen = ({ resetErrorBoundary }) => {
  const { t } = useTranslation('session');

  return (
    <ScreenLayout>
      <ErrorView
        title={t('crash.title')}
        retryLabel={t('crash.restart')}
        onRetry={resetErrorBoundary}
      />
    </ScreenLayout>
  );
};

export default CrashScreen;
