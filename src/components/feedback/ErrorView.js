import { useTranslation } from 'react-i18next';

import Button from '../buttons/Button';
import IconBadge from '../content/IconBadge';
import MessageView from './MessageView';

/** The MessageView of a failure. Its default text describes a failed read. */
const ErrorView = ({ title, message, retryLabel, onRetry }) => {
  const { t } = useTranslation();

  return (
    <MessageView
      graphic={<IconBadge icon="alert-circle" tone="danger" size={112} />}
      title={title ?? t('error.load_title')}
      message={message ?? t('error.load_message')}
    >
      <Button
        icon="refresh"
        label={retryLabel ?? t('action.try_again')}
        onPress={onRetry}
      />
    </MessageView>
  );
};

export default ErrorView;
