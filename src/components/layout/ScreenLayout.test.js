import { render, screen } from '@testing-library/react-native';

import '../../i18n';
import { AppText, EmptyListView, ScreenHeader, ScreenLayout } from '..';

const renderItem = ({ item }) => <AppText>{item}</AppText>;

const renderList = data =>
  render(
    <ScreenLayout
      header={<ScreenHeader title="Bins" />}
      listProps={{
        data,
        renderItem,
        emptyView: <EmptyListView title="No bins yet" />,
      }}
    />,
  );

test('shows emptyView for a list without rows', () => {
  renderList([]);

  expect(screen.getByText('No bins yet')).toBeOnTheScreen();
});

test('mounts only the first rows of a long list', () => {
  renderList(Array.from({ length: 10000 }, (_, index) => `Row ${index}`));

  expect(screen.getAllByText(/^Row/)).toHaveLength(10);
});
