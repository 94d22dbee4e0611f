import type { Billing } from './billing.types';

/** A browser has no store. */
export const billing: Billing | undefined = undefined;
