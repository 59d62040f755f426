import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AccessibilityInfo, TextInput } from 'react-native';

import '../../i18n';
import FormScrollView from './FormScrollView';
import TextField from './TextField';

test('announces its error to screen readers', () => {
  render(<TextField label="Haulier" value="" error="Enter the haulier" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter the haulier',
  );
});

test('counts the characters against maxLength', () => {
  render(
    <TextField hasCounter label="Notes" value="Cracked" maxLength={200} />,
  );

  expect(screen.getByText('7 / 200')).toBeOnTheScreen();
});

test('passes ref to the TextInput', () => {
  const inputRef = createRef();

  render(<TextField ref={inputRef} label="Haulier" value="" />);

  expect(inputRef.current).toBeInstanceOf(TextInput);
});

test.each([
  ['focus', 'onFocus'],
  ['blur', 'onBlur'],
])('forwards the %s event to %s', (eventName, propName) => {
  const listener = jest.fn();
  render(<TextField label="Haulier" value="" {...{ [propName]: listener }} />, {
    wrapper: FormScrollView,
  });

  fireEvent(screen.getByLabelText('Haulier'), eventName);

  expect(listener).toHaveBeenCalledTimes(1);
});
