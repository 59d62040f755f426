import { fireEvent, render, screen } from '@testing-library/react-native';

import '../../i18n';
import BinListRow from './BinListRow';

const BIN = {
  code: 'B-000123',
  tagA: '04A2B91C5F6E80',
  binTypeName: 'Standard 300 kg',
  status: 'inBatch',
  syncState: 'synced',
};

test('shows the tag ID of a bin without a code', () => {
  render(<BinListRow bin={{ ...BIN, code: null }} />);

  expect(screen.getByRole('button')).toHaveTextContent(
    /Pending code.*04A2B91C5F6E80/,
  );
});

test('omits the tag ID of a bin with a code', () => {
  render(<BinListRow bin={BIN} />);

  expect(screen.queryByText(BIN.tagA)).toBeNull();
});

test('calls onPress with the bin', () => {
  const onPress = jest.fn();
  render(<BinListRow bin={BIN} onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: /B-000123/ }));

  expect(onPress).toHaveBeenCalledWith(BIN);
});
