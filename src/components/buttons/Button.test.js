import { act, fireEvent, render, screen } from '@testing-library/react-native';

import Button from './Button';

const pressSave = () =>
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

test('calls onPress without the press event', () => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button'), { nativeEvent: {} });

  expect(onPress).toHaveBeenCalledWith();
});

test('ignores a press while the promise of the previous one is pending', () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  render(<Button label="Save" onPress={onPress} />);

  pressSave();
  pressSave();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('accepts a press after the promise of the previous one settles', async () => {
  const onPress = jest.fn(() => Promise.resolve());
  render(<Button label="Save" onPress={onPress} />);

  await act(async () => pressSave());
  pressSave();

  expect(onPress).toHaveBeenCalledTimes(2);
});

test.each([{ isDisabled: true }, { isBusy: true }])(
  'ignores a press with %j',
  stateProps => {
    const onPress = jest.fn();
    render(<Button label="Save" onPress={onPress} {...stateProps} />);

    pressSave();

    expect(onPress).not.toHaveBeenCalled();
  },
);
