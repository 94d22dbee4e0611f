import { useEffect, useState } from 'react';

import { recordAnswer } from '@/data/pro';
import { type Billing, type BillingResult, PRO_PRODUCT_ID } from '@/native/billing.types';

type Purchase = {
  price: string | undefined;
  /** Why Pro is still locked. */
  message: string | undefined;
  busy: boolean;
  buy: () => void;
  restore: () => void;
};

const UNREACHABLE = 'The store cannot be reached just now. Check your connection and try again.';
const AWAITING =
  'The purchase is waiting for approval. Pro unlocks by itself once it goes through.';

const AFTER_BUYING = {
  ok: 'The store has not confirmed the purchase yet. Try Restore in a little while.',
  cancelled: 'The purchase was cancelled, so the Pro themes stay locked.',
  failed: 'The purchase did not go through, so the Pro themes stay locked. Please try again.',
};

const AFTER_RESTORING = {
  ok: 'No earlier purchase was found for this store account.',
  cancelled: 'Restoring was cancelled, so nothing has changed.',
  failed: UNREACHABLE,
};

export function usePurchase(billing: Billing): Purchase {
  const [price, setPrice] = useState<string>();
  const [message, setMessage] = useState<string>();
  const [busy, setBusy] = useState(false);

  useEffect(() => {
    void billing
      .getPrice()
      .then(recordAnswer)
      .then((answer) => {
        setPrice(answer.price);
        if (answer.status !== 'ok') setMessage(UNREACHABLE);
      });
  }, [billing]);

  async function settle(
    request: Promise<BillingResult>,
    messages: typeof AFTER_BUYING,
  ): Promise<void> {
    setBusy(true);
    const answer = recordAnswer(await request);
    setMessage(answer.pending ? AWAITING : messages[answer.status]);
    setBusy(false);
  }

  return {
    price,
    message,
    busy,
    buy: () => settle(billing.buy(PRO_PRODUCT_ID), AFTER_BUYING),
    restore: () => settle(billing.restore(), AFTER_RESTORING),
  };
}
