import { fireEvent, render, screen } from '@testing-library/react-native';

import '../../i18n';
import PasswordField from './PasswordField';

test('masks the password initially', () => {
  render(<PasswordField value="secret" />);

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
});

test('reveals the password after a press on Show', () => {
  render(<PasswordField value="secret" />);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});
