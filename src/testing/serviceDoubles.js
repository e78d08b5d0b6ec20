import { createEmitter } from '../utils/createEmitter';
import { createMemoryPhotoFiles, createMemoryStorage } from './deviceDoubles';

/** Returns a mock subscribe function. `emit(value)` calls its current listeners. */
function createSubscriptionMock() {
  const { emit, subscribe } = createEmitter();
  return Object.assign(jest.fn(subscribe), { emit });
}

const createAsyncMock = result => jest.fn(async () => result);

/** Returns Jest doubles for every service that an entry point hands to the app. */
export const createServiceDoubles = () => ({
  config: {
    apiUrl: 'https://api.example.test',
    termsUrl: 'https://example.test/terms',
    privacyUrl: 'https://example.test/privacy',
  },
  keyValueStorage: createMemoryStorage(),
  secureStorage: createMemoryStorage(),
  photoFiles: createMemoryPhotoFiles(),
  identity: {
    signIn: jest.fn(async provider => ({
      provider,
      identityToken: 'identity-token',
      nonce: 'nonce',
    })),
  },
  // Read the open dialog's props from `Dialog.mock.lastCall[0]`.
  dateTimePicker: { Dialog: jest.fn(() => null) },
  sharing: { shareText: createAsyncMock() },
  photoPicker: {
    pickPhoto: createAsyncMock({ status: 'picked', uri: 'file:///picked.jpg' }),
  },
  sound: {
    loadSounds: jest.fn(() => ({ play: jest.fn(), release: jest.fn() })),
  },
  notifications: {
    requestPermission: createAsyncMock(true),
    hasPermission: createAsyncMock(true),
    scheduleDailyReminder: createAsyncMock(),
    cancelDailyReminder: createAsyncMock(),
    displayMessage: createAsyncMock(),
    openSettings: createAsyncMock(),
    onOpen: createSubscriptionMock(),
  },
  push: {
    register: createAsyncMock(null),
    onMessage: createSubscriptionMock(),
    onOpen: createSubscriptionMock(),
  },
  billing: {
    getPrice: createAsyncMock('$4.99'),
    purchase: createAsyncMock({
      status: 'purchased',
      entitlement: 'entitlement',
    }),
    restore: createAsyncMock(null),
    onEntitlementChange: createSubscriptionMock(),
  },
  widget: { setSnapshot: createAsyncMock() },
});
