import { addNetworkStateListener } from 'expo-network';
import { connectivity } from './connectivity';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

function getReportedValues(states) {
  const listener = jest.fn();
  connectivity.onChange(listener);
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall;
  for (const state of states) emitState({ ...state });
  return listener.mock.calls.flat();
}

const wifi = { type: 'WIFI', isConnected: true, isInternetReachable: true };

test('only a network that is known to be disconnected counts as offline', () => {
  const states = [{ isConnected: false }, { ...wifi, isInternetReachable: false }, {}];
  expect(getReportedValues(states)).toEqual([false, true, true]);
});

test('a repeated state is reported once', () => {
  expect(getReportedValues([wifi, wifi, wifi])).toEqual([true]);
});

test('a switch from Wi-Fi to cellular is reported', () => {
  expect(getReportedValues([wifi, { ...wifi, type: 'CELLULAR' }])).toEqual([true, true]);
});

test('unsubscribing removes the native listener', () => {
  const remove = jest.fn();
  jest.mocked(addNetworkStateListener).mockReturnValue({ remove });
  connectivity.onChange(jest.fn())();
  expect(remove).toHaveBeenCalled();
});
