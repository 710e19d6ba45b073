import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Geolocation from '@react-native-community/geolocation';
import { timeoutManager } from '@tanstack/react-query';
import { configure, render } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { getItemAsync } from 'expo-secure-store';
import { Linking } from 'react-native';
import { api } from '../../src/api';
import { App } from '../../src/App';
import { device } from '../../src/device';
import { queryClient } from '../../src/queryClient';
import { useSearch } from '../../src/screens/map/search';
import { usePreferences } from '../../src/state/preferences';

export const server = JSON.parse(process.env.TEST_SERVER);

const FIX = { coords: { latitude: 31.2206, longitude: 121.4562 } };

configure({ asyncUtilTimeout: 30_000 });

// The cache's timers run for weeks, and must not keep Jest alive.
const unheld =
  (start) =>
  (...args) =>
    start(...args).unref();
timeoutManager.setTimeoutProvider({
  setTimeout: unheld(setTimeout),
  setInterval: unheld(setInterval),
  clearTimeout,
  clearInterval,
});

// Under Jest a phone has no network stack, so requests go out through Node's.
api.defaults.adapter = async (config) => {
  const reply = await new Promise((resolve, reject) =>
    request(api.getUri(config), { method: config.method, headers: config.headers.toJSON(), agent: false }, resolve)
      .on('error', reject)
      .end(config.data),
  );
  const response = { status: reply.statusCode, data: reply.statusCode === 204 ? null : await json(reply) };
  return response.status < 300 ? response : Promise.reject({ config, response });
};

beforeEach(async () => {
  jest.clearAllMocks();
  queryClient.clear();
  useSearch.setState(useSearch.getInitialState());
  await AsyncStorage.clear();
  usePreferences.setState({ ofAge: true });
  getItemAsync.mockResolvedValue(JSON.stringify(server.session));
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue(FIX);
  Geolocation.getCurrentPosition.mockImplementation((found, failed, { enableHighAccuracy }) =>
    enableHighAccuracy ? failed({ code: 3 }) : found(FIX),
  );
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => {
  // Answers from a real server arrive when they arrive, not inside act().
  expect(console.error.mock.calls.filter(([message]) => !/not wrapped in act/.test(message))).toEqual([]);
});

/** Starts the app as a link would. */
export function openApp(path) {
  Linking.getInitialURL.mockResolvedValue(`hopward://${path}`);
  render(<App device={device} apiUrl={server.url} />);
}
