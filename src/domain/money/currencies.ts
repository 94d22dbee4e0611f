export const CURRENCIES = ['GBP', 'EUR', 'USD', 'CAD', 'AUD', 'NZD', 'ZAR', 'INR', 'JPY'] as const;
export type Currency = (typeof CURRENCIES)[number];
