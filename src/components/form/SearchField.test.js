import { fireEvent, render, screen } from '@testing-library/react-native';

import '../../i18n';
import SearchField from './SearchField';

test('empties the query after a press on the clear button', () => {
  const onChangeText = jest.fn();
  render(
    <SearchField label="Search" value="123" onChangeText={onChangeText} />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

test('has no clear button while the query is empty', () => {
  render(<SearchField label="Search" value="" />);

  expect(screen.queryByRole('button')).toBeNull();
});
