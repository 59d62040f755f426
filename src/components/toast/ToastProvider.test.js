import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import { AccessibilityInfo, View } from 'react-native';

import { DependenciesContext } from '../../hooks/useDependencies';
import { systemClock } from '../../utils/systemClock';
import Button from '../buttons/Button';
import ScreenLayout from '../layout/ScreenLayout';
import ToastProvider from './ToastProvider';
import { useToast } from './useToast';

const MESSAGE = 'B-000123 removed';
const onAction = jest.fn();

const RemoveButton = () => {
  const { showToast } = useToast();
  return (
    <Button
      label="Remove"
      onPress={() =>
        showToast({ message: MESSAGE, actionLabel: 'Undo', onAction })
      }
    />
  );
};

const TestStack = ({ screenNames }) => (
  <DependenciesContext value={{ clock: systemClock }}>
    <ToastProvider>
      <RemoveButton />
      {screenNames.map(name => (
        <View key={name} testID={name}>
          <ScreenLayout />
        </View>
      ))}
    </ToastProvider>
  </DependenciesContext>
);

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  render(<TestStack screenNames={['bottom', 'top']} />);
  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));
});

afterEach(() => {
  jest.useRealTimers();
});

test('announces the message to screen readers', () => {
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    MESSAGE,
  );
});

test('shows the toast on the top screen only', () => {
  expect(screen.getByTestId('top')).toContainElement(screen.getByText(MESSAGE));
});

test('moves the toast to the previous screen when the top one unmounts', () => {
  screen.rerender(<TestStack screenNames={['bottom']} />);

  expect(
    within(screen.getByTestId('bottom')).getByText(MESSAGE),
  ).toBeOnTheScreen();
});

test('calls onAction after a press on the action', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onAction).toHaveBeenCalledTimes(1);
});

test('hides the toast after a press on the action', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(screen.queryByText(MESSAGE)).toBeNull();
});

test('hides the toast after its timeout', () => {
  act(() => jest.runOnlyPendingTimers());

  expect(screen.queryByText(MESSAGE)).toBeNull();
});
