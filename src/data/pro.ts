import { AppState } from 'react-native';

import { nextEntitlement } from '@/domain/entitlement';
import { billing } from '@/native/billing';
import type { BillingResult } from '@/native/billing.types';

import { store, useStored } from './appStore';

export function useProUnlocked(): boolean {
  return useStored((state) => state.entitlement?.proUnlocked ?? false);
}

/** Every answer from the store passes through here. */
export function recordAnswer(answer: BillingResult): BillingResult {
  const current = store.state.getState().entitlement;
  const entitlement = nextEntitlement(current, answer, new Date());
  if (entitlement !== current) store.commit({ entitlement });
  return answer;
}

/** Checks ownership now and on each return to the app, until the returned function is called. */
export function watchPurchases(): () => void {
  const check = (): unknown => billing?.getPrice().then(recordAnswer);
  const stopListening = billing?.onChange(recordAnswer);
  const returning = AppState.addEventListener('change', (status) => status === 'active' && check());
  check();
  return () => {
    stopListening?.();
    returning.remove();
  };
}
