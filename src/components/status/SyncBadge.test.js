import { render, screen } from '@testing-library/react-native';

import '../../i18n';
import SyncBadge from './SyncBadge';

test.each([
  ['synced', 0, 'All synced'],
  ['pending', 4, '4 pending'],
  ['error', 4, 'Error'],
])(
  'status %s with pendingCount %i reads %p',
  (status, pendingCount, expected) => {
    render(<SyncBadge status={status} pendingCount={pendingCount} />);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);
