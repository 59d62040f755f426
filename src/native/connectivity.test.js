import {
  emitNativeEvent,
  loadNativeAdapter,
} from '../../test/support/native/loadNativeAdapter';
import { createNetInfoModule } from '../../test/support/native/netInfoModule';

const emitNetworkState = state =>
  emitNativeEvent('netInfo.networkStatusDidChange', state);

describe.each(['android', 'ios'])('on %s', platform => {
  const loadConnectivity = isConnected =>
    loadNativeAdapter(
      platform,
      { RNCNetInfo: createNetInfoModule(isConnected) },
      () => require('./connectivity').createConnectivity(),
    );

  const subscribeWhileConnected = async () => {
    const connectivity = loadConnectivity(true);
    const reports = [];
    await connectivity.refresh();
    const unsubscribe = connectivity.subscribe(value => reports.push(value));
    return { reports, unsubscribe };
  };

  beforeEach(() => {
    global.fetch = jest.fn(async () => ({ status: 204 }));
  });

  test.each([
    [true, true],
    [false, false],
    [null, true],
  ])('refreshes isConnected %j as %j', async (isConnected, expected) => {
    expect(await loadConnectivity(isConnected).refresh()).toBe(expected);
  });

  test('reports the current state, then only its changes', async () => {
    const { reports } = await subscribeWhileConnected();

    emitNetworkState({ type: 'wifi', isConnected: true });
    emitNetworkState({ type: 'none', isConnected: false });
    emitNetworkState({ type: 'cellular', isConnected: true });

    expect(reports).toEqual([true, false, true]);
  });

  test('reports nothing after unsubscribing', async () => {
    const { reports, unsubscribe } = await subscribeWhileConnected();

    unsubscribe();
    emitNetworkState({ type: 'none', isConnected: false });

    expect(reports).toEqual([true]);
  });

  test('sends no reachability request', async () => {
    await subscribeWhileConnected();

    expect(global.fetch).not.toHaveBeenCalled();
  });
});
