import { storeBillingFor } from '@/modules/store-billing';

import { type Billing, PRO_PRODUCT_ID } from './billing.types';

export const billing: Billing | undefined = storeBillingFor(PRO_PRODUCT_ID);
