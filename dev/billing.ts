import AsyncStorage from '@react-native-async-storage/async-storage';

import { type Billing, type BillingResult, PRO_PRODUCT_ID } from '@/native/billing.types';

const PRICE = '£4.99';
/** Holds `succeed` (the default), `cancel`, `fail`, `pending` or `offline`, until it is changed. */
const OUTCOME_KEY = 'dev-store/outcome';
/** Holds `true` once Pro is bought, or `refunded`. */
const OWNED_KEY = 'dev-store/owned';
const WATCH_MS = 500;

const FAILED: BillingResult = { status: 'failed', proUnlocked: false };
const CANCELLED: BillingResult = { status: 'cancelled', proUnlocked: false };

async function ownership(): Promise<BillingResult> {
  const owned = await AsyncStorage.getItem(OWNED_KEY);
  if (owned === 'refunded') return { status: 'ok', proUnlocked: false, refunded: true };
  return { status: 'ok', proUnlocked: owned === 'true' };
}

/** A store that charges nothing and is steered through storage. */
export const billing: Billing = {
  async getPrice(): Promise<BillingResult> {
    if ((await AsyncStorage.getItem(OUTCOME_KEY)) === 'offline') return FAILED;
    return { ...(await ownership()), price: PRICE };
  },

  async buy(productId: string): Promise<BillingResult> {
    const outcome = (await AsyncStorage.getItem(OUTCOME_KEY)) ?? 'succeed';
    if (productId !== PRO_PRODUCT_ID) return FAILED;
    if (outcome === 'cancel') return CANCELLED;
    if (outcome === 'pending') return { status: 'ok', proUnlocked: false, pending: true };
    if (outcome !== 'succeed') return FAILED;
    return AsyncStorage.setItem(OWNED_KEY, 'true').then(ownership, () => FAILED);
  },

  async restore(): Promise<BillingResult> {
    const outcome = await AsyncStorage.getItem(OUTCOME_KEY);
    if (outcome === 'cancel') return CANCELLED;
    return outcome === 'fail' || outcome === 'offline' ? FAILED : ownership();
  },

  // Storage announces no writes, so an approval or a refund made from outside is watched for.
  onChange(listener: (result: BillingResult) => void): () => void {
    let seen = AsyncStorage.getItem(OWNED_KEY);
    const watch = setInterval(async () => {
      const before = seen;
      const after = AsyncStorage.getItem(OWNED_KEY);
      seen = after;
      if ((await before) !== (await after)) listener(await ownership());
    }, WATCH_MS);
    return () => clearInterval(watch);
  },
};
