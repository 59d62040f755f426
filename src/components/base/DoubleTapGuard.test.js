import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createTestClock, SECOND_MS } from '../../../test/support/testClock';
import { DependenciesContext } from '../../hooks/useDependencies';
import Button from '../buttons/Button';
import DoubleTapGuard from './DoubleTapGuard';

const queryCover = () =>
  screen.queryByTestId('double-tap-cover', { includeHiddenElements: true });

const pressGuardedButton = nativeEvent => {
  const clock = createTestClock();
  render(
    <DependenciesContext value={{ clock }}>
      <DoubleTapGuard>
        <Button label="Review" onPress={() => {}} />
      </DoubleTapGuard>
    </DependenciesContext>,
  );
  fireEvent.press(screen.getByRole('button'), { nativeEvent });
  return clock;
};

test('covers the position of a press', () => {
  pressGuardedButton({ pageX: 120, pageY: 780 });

  expect(queryCover()).toHaveStyle({ left: 120, top: 780 });
});

test('uncovers the position once a double tap is no longer possible', async () => {
  const clock = pressGuardedButton({ pageX: 120, pageY: 780 });

  await act(() => clock.advance(SECOND_MS));

  expect(queryCover()).toBeNull();
});

test('covers nothing after a press with no position', () => {
  pressGuardedButton({});

  expect(queryCover()).toBeNull();
});
