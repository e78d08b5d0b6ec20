import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { randomUUID } from 'expo-crypto';
import { createEmitter } from '../../src/utils/createEmitter';

const TOKEN_KEY = 'dev:pushToken';
const POLL_INTERVAL_MS = 3000;
const TEST_MESSAGE = {
  title: 'Little Shelf',
  body: 'This is a test push. It opens the inbox.',
  data: { type: 'test' },
};

/** Polls the dev server for the pushes sent to this phone's token. */
export function createFakePushService({ apiUrl }) {
  const messages = createEmitter();
  let registration = null;

  async function pollMessages(pushToken) {
    // While offline, the server keeps the messages for a later poll.
    const response = await axios
      .get(`${apiUrl}/dev/pushes`, { params: { pushToken } })
      .catch(() => null);
    response?.data.messages.forEach(messages.emit);
  }

  async function registerPhone() {
    const pushToken = (await AsyncStorage.getItem(TOKEN_KEY)) ?? randomUUID();
    await AsyncStorage.setItem(TOKEN_KEY, pushToken);
    setInterval(() => pollMessages(pushToken), POLL_INTERVAL_MS);
    return pushToken;
  }

  return {
    register() {
      registration ??= registerPhone();
      return registration;
    },
    onMessage: messages.subscribe,
    // The app displays every message of this fake, so presses arrive through the notification service.
    onOpen: () => () => {},

    sendTestMessage: () => messages.emit(TEST_MESSAGE),
  };
}
