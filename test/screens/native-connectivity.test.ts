import { beforeEach, expect, jest, test } from '@jest/globals';
import axios from 'axios';
import { AppState, DeviceEventEmitter } from 'react-native';
// The libraries look up their native modules on import, so this import comes first.
import { API_URL } from './support/native-modules';
import { createNativeConnectivity } from '../../src/device/native/nativeConnectivity';

const answerProbe = jest.fn();
axios.defaults.adapter = answerProbe;
global.fetch = jest.fn();

let changes;

beforeEach(async () => {
  jest.clearAllTimers();
  AppState.currentState = 'active';
  answerProbe.mockResolvedValue({ status: 200 });
  const connectivity = createNativeConnectivity(API_URL);
  changes = [];
  connectivity.subscribe(() => changes.push(connectivity.isOnline()));
  await jest.advanceTimersByTimeAsync(0);
});

function emitNetworkState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
    type: 'wifi',
    ...state,
  });
  return jest.advanceTimersByTimeAsync(0);
}

test('only the configured server is probed', () => {
  expect(
    answerProbe.mock.calls.map(([{ url }]) => new URL(url).origin),
  ).toContain(API_URL);
  expect(global.fetch).not.toHaveBeenCalled();
});

test('a network that Android has not validated stays online', async () => {
  await emitNetworkState({ isConnected: true, isInternetReachable: false });

  expect(changes).toEqual([]);
});

test('losing and regaining the network is reported without waiting for a probe', async () => {
  answerProbe.mockReturnValue(new Promise(() => {}));
  await emitNetworkState({ isConnected: false });
  await emitNetworkState({ isConnected: true });

  expect(changes).toEqual([false, true]);
});

test('a server that stops answering is offline until it answers again', async () => {
  answerProbe.mockRejectedValueOnce(new Error('timeout'));
  await jest.advanceTimersByTimeAsync(65_000);

  expect(changes).toEqual([false, true]);
});

test('a probe that fails in the background counts only after the return', async () => {
  answerProbe.mockRejectedValue(new Error('blocked'));
  AppState.currentState = 'background';
  await jest.advanceTimersByTimeAsync(600_000);
  expect(changes).toEqual([]);

  AppState.currentState = 'active';
  AppState.addEventListener.mock.lastCall[1]('active');
  await jest.advanceTimersByTimeAsync(0);
  expect(changes).toEqual([false]);
});
