import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import { createRuntime } from './createRuntime';

const connectivity = {
  // isConnected is null while unknown, and a request is then worth trying.
  subscribe: listener =>
    NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    ),
  refresh: () => NetInfo.refresh(),
};

const appState = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', status =>
      listener(status !== 'background'),
    );
    return () => subscription.remove();
  },
};

function getDefaultUnitSystem() {
  const [{ measurementSystem, regionCode }] = getLocales();
  const usesImperialUnits = measurementSystem
    ? measurementSystem === 'us'
    : regionCode === 'US';
  return usesImperialUnits ? 'imperial' : 'metric';
}

/** Connects the data layer to the device, and returns `{ store, start, stop }`. */
export function createAppRuntime(services) {
  // By default NetInfo polls a Google address. Our own requests show whether the API is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return createRuntime({
    appState,
    connectivity,
    defaultUnitSystem: getDefaultUnitSystem(),
    generateId: randomUUID,
    getNow: () => Date.now(),
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    keyValueStorage: AsyncStorage,
    openWebSocket: url => new WebSocket(url),
    ...services,
  });
}
