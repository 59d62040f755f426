import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../buttons/Button';
import TextField from './TextField';

/** A TextField for a password, with a button that reveals it. */
const PasswordField = fieldProps => {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <TextField
      label={t('password.label')}
      icon="lock-closed-outline"
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      accessory={
        <Button
          isCompact
          variant="outline"
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'password.hide' : 'password.show')}
          aria-label={t(
            isRevealed ? 'password.hide_label' : 'password.show_label',
          )}
          style={styles.toggle}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
};

export default PasswordField;

const styles = StyleSheet.create({
  toggle: { borderWidth: 0 },
});
