import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Text } from 'react-native';

import '../../i18n';
import Button from '../buttons/Button';
import DialogProvider from './DialogProvider';
import { useDialog } from './useDialog';

const CONFIRMATION = {
  icon: 'trash',
  title: 'Delete this bin?',
  confirmLabel: 'Delete',
};

let dialog;

const TestScreen = () => {
  dialog = useDialog();
  return <Text>Bin detail</Text>;
};

const callDialogAction = (actionName, argument) => {
  let result;
  act(() => {
    result = dialog[actionName](argument);
  });
  return result;
};

const openConfirmation = () => callDialogAction('confirmAction', CONFIRMATION);

const pressButton = name =>
  fireEvent.press(screen.getByRole('button', { name }));

beforeEach(() => {
  render(<TestScreen />, { wrapper: DialogProvider });
});

test.each([
  ['Delete', true],
  ['Cancel', false],
])(
  'a press on %s resolves confirmAction with %p',
  async (buttonName, expected) => {
    const result = openConfirmation();

    pressButton(buttonName);

    await expect(result).resolves.toBe(expected);
  },
);

test('resolves openSheet with the argument of close', async () => {
  const result = callDialogAction('openSheet', close => (
    <Button label="Polski" onPress={() => close('pl')} />
  ));

  pressButton('Polski');

  await expect(result).resolves.toBe('pl');
});

test('the Android Back button declines a confirmation', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const result = openConfirmation();
  const [, handleBackPress] = addEventListener.mock.lastCall;

  act(handleBackPress);

  await expect(result).resolves.toBe(false);
});

test('resolves a replaced dialog with undefined', async () => {
  const result = callDialogAction('openDialog', () => null);

  openConfirmation();

  await expect(result).resolves.toBeUndefined();
});

test('ignores close of a dialog that has been replaced', () => {
  const renderContent = jest.fn();
  callDialogAction('openDialog', renderContent);
  const [closeReplacedDialog] = renderContent.mock.lastCall;
  openConfirmation();

  act(closeReplacedDialog);

  expect(screen.getByText(CONFIRMATION.title)).toBeOnTheScreen();
});

test('hides the screen from screen readers while a dialog is open', () => {
  openConfirmation();

  expect(screen.queryByText('Bin detail')).toBeNull();
});

test('sets isDialogOpen while a dialog is open', () => {
  openConfirmation();

  expect(dialog.isDialogOpen).toBe(true);
});

test('dismissDialog closes the open dialog', () => {
  openConfirmation();

  callDialogAction('dismissDialog');

  expect(screen.queryByText(CONFIRMATION.title)).toBeNull();
});
