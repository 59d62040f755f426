import { fireEvent, render, screen } from '@testing-library/react-native';

import ChoiceChips from './ChoiceChips';
import SegmentedControl from './SegmentedControl';

const OPTIONS = [
  { value: 'draft', label: 'Draft' },
  { value: 'submitted', label: 'Submitted' },
];

describe.each([
  ['ChoiceChips', ChoiceChips, 'radio', { checked: true }],
  ['SegmentedControl', SegmentedControl, 'tab', { selected: true }],
])('%s', (_, OptionGroup, role, selectedState) => {
  test('exposes the selected option to screen readers', () => {
    render(<OptionGroup options={OPTIONS} value="draft" />);

    expect(screen.getByRole(role, selectedState)).toHaveAccessibleName('Draft');
  });

  test('calls onChange with the value of the pressed option', () => {
    const onChange = jest.fn();
    render(<OptionGroup options={OPTIONS} value="draft" onChange={onChange} />);

    fireEvent.press(screen.getByRole(role, { name: 'Submitted' }));

    expect(onChange).toHaveBeenCalledWith('submitted');
  });
});
