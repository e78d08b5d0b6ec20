import { useDailyReminder } from '../../hooks/useDailyReminder';
import { useEntitlementChanges } from '../../hooks/useEntitlementChanges';
import { usePushRegistration } from '../../hooks/usePushRegistration';

/** Connects the account to the phone's reminder, push and billing services. Renders nothing. */
export function AccountEffects() {
  useDailyReminder();
  useEntitlementChanges();
  usePushRegistration();
  return null;
}
