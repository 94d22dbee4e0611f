import type { TimeFormat } from '@/domain/calendar';
import { CURRENCIES, type Currency } from '@/domain/money/currencies';
import { uses24HourClock, whereabouts } from '@/native/locale';

import { useStored } from './appStore';

/** Browsers give a region but no currency. */
const REGIONS: Partial<Record<Currency, string>> = {
  EUR: 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK',
};

const locale = whereabouts();

export const deviceLocale = locale.languageTag;

// Outside the euro area, a currency's code starts with its country's.
const deviceCurrency =
  CURRENCIES.find((code) => code === locale.currencyCode) ??
  CURRENCIES.find((code) =>
    (REGIONS[code] ?? code.slice(0, 2)).split(' ').includes(locale.regionCode ?? ''),
  ) ??
  'GBP';

let uses24Hours: boolean | undefined;

/** The currency of new parties. */
export function usePreferredCurrency(): Currency {
  return useStored((state) => state.preferences?.currency ?? deviceCurrency);
}

function readDeviceTimeFormat(): TimeFormat {
  uses24Hours ??= uses24HourClock();
  return uses24Hours ? '24h' : '12h';
}

export function useTimeFormat(): TimeFormat {
  return useStored((state) => state.preferences?.timeFormat ?? readDeviceTimeFormat());
}
