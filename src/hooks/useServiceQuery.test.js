import { NavigationContext } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { addCleanup } from '../../test/support/cleanup';
import { runInApp } from '../../test/support/renderApp';
import { setUpDevice } from '../../test/support/scenarios';
import { searchBins } from '../services/binQueryService';
import { RuntimeContext } from './useRuntime';
import { usePagedServiceQuery } from './useServiceQuery';

const FOCUSED_NAVIGATION = {
  isFocused: () => true,
  addListener: () => () => {},
};

const renderBinQuery = async binCount => {
  const { device } = await setUpDevice({ binCount });
  const wrapper = ({ children }) => (
    <RuntimeContext value={device.runtime}>
      <QueryClientProvider client={device.runtime.queryClient}>
        <NavigationContext value={FOCUSED_NAVIGATION}>
          {children}
        </NavigationContext>
      </QueryClientProvider>
    </RuntimeContext>
  );
  const { result, unmount } = renderHook(
    () => usePagedServiceQuery('bins', searchBins),
    { wrapper },
  );
  addCleanup(() => runInApp(unmount));
  await runInApp(() => {});
  return { device, result };
};

test('unchanged rows keep their identity when a new row moves them', async () => {
  const { device, result } = await renderBinQuery(1);
  const [previousRow] = result.current.data;

  await runInApp(device.registerBin);

  expect(result.current.data[1]).toBe(previousRow);
});

test('loads a page that is requested during a refetch', async () => {
  const { result } = await renderBinQuery(51);

  await runInApp(() =>
    Promise.all([result.current.refetch(), result.current.loadNextPage()]),
  );

  expect(result.current.data).toHaveLength(51);
});
