import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import dayjs from 'dayjs';
import { createStorage } from '../../src/storage';
import { createEmitter } from '../../src/utils/createEmitter';

const PRICE = '$4.99';

/**
 * A store whose subscriptions the dev server keeps and signs.
 *
 * @param options.controls Its `storeResult` is 'purchased', 'cancelled', 'refused' or 'unavailable'.
 */
export function createFakeBillingService({ apiUrl, controls, secureStorage }) {
  const client = axios.create({ baseURL: `${apiUrl}/dev` });
  const entitlementChanges = createEmitter();

  async function getSignedInUserId() {
    const session = await createStorage({
      keyValueStorage: AsyncStorage,
      secureStorage,
    }).readSession();
    return session.user.id;
  }

  async function createEntitlement(userId) {
    const { data } = await client.post('/entitlement', {
      userId,
      expiresAt: dayjs().add(1, 'month'),
    });
    return data.entitlement;
  }

  return {
    getPrice: async () =>
      controls.storeResult === 'unavailable' ? null : PRICE,
    async purchase(userId) {
      const status = controls.storeResult;
      return status === 'purchased'
        ? { status, entitlement: await createEntitlement(userId) }
        : { status };
    },
    async restore(userId) {
      const { data } = await client.get('/entitlement', { params: { userId } });
      return data.entitlement;
    },
    onEntitlementChange: entitlementChanges.subscribe,

    // The app does not call the next two. They simulate changes made in the store itself.
    async grantSubscription() {
      entitlementChanges.emit(
        await createEntitlement(await getSignedInUserId()),
      );
    },
    async lapseSubscription() {
      await client.put('/subscription', {
        userId: await getSignedInUserId(),
        expiresAt: dayjs().subtract(1, 'minute'),
      });
    },
  };
}
