import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import {
  pressButton,
  pressControl,
  queryButton,
  runInApp,
  typeText,
} from '../../../test/support/renderApp';
import { renderHome } from '../../../test/support/screenFlows';

const renderBins = async binCount => {
  const scenario = await renderHome({ binCount });
  await pressButton('Bins');
  return scenario;
};

test('a search narrows the list', async () => {
  await renderBins(3);

  await typeText('Search by tag ID or bin code', 'b-2');

  expect(screen.getByText(/^B-\d+$/)).toHaveTextContent('B-000002');
});

test('a filter that matches nothing says so', async () => {
  await renderBins(1);

  await pressControl('radio', 'Dispatched');

  expect(screen.getByText('No bins found')).toBeVisible();
});

test('reads the next page at the end of the list', async () => {
  await renderBins(120);

  await runInApp(() =>
    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached'),
  );

  expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(100);
});

test('Try again recovers from a failed read', async () => {
  const { app } = await renderHome({ binCount: 1 });
  app.setDatabaseFailure('disk I/O error');
  await pressButton('Bins');
  app.setDatabaseFailure(null);

  await pressButton('Try again');

  expect(screen.getByText('B-000001')).toBeVisible();
});

test('Scan to find opens the scanned bin', async () => {
  const { app, bins } = await renderBins(2);

  await pressButton('Scan to find');
  await app.scanTag(bins[1].tagB);

  expect(screen.getByRole('heading', { name: 'B-000002' })).toBeVisible();
});

test('Scan to find offers to register an unknown tag', async () => {
  const { app } = await renderBins(1);

  await pressButton('Scan to find');
  await app.scanTag();

  expect(queryButton('Register this bin')).toBeOnTheScreen();
});
