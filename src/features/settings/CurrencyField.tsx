import type { ReactElement } from 'react';

import { ChoiceField } from '@/components/form/ChoiceField';
import { ask } from '@/components/overlays/questions';
import { store } from '@/data/appStore';
import { putPlans, setPreferences } from '@/data/edits';
import { loadPack } from '@/data/packs';
import { deviceLocale, usePreferredCurrency } from '@/data/preferences';
import { CURRENCIES, type Currency, CURRENCY_FACTS, minorPerUnit } from '@/domain/money/currencies';
import { formatRoughMoney } from '@/domain/money/format';
import type { Plan } from '@/domain/plan';
import { switchCurrency } from '@/domain/setup/switchCurrency';
import { counted } from '@/domain/words';

function plansNotIn(currency: Currency): Plan[] {
  return [...store.state.getState().plans.values()].filter(
    ({ party }) => party.status === 'planning' && party.currency !== currency,
  );
}

function twoHundred(currency: Currency): string {
  return formatRoughMoney(200 * minorPerUnit(currency), { currency, locale: deviceLocale });
}

async function chooseCurrency(currency: Currency): Promise<void> {
  const others = plansNotIn(currency);
  if (!setPreferences({ currency }) || !others[0]) return;

  const switching = await ask({
    title: `Switch ${counted(others.length, 'party', 'parties')} to ${currency} too?`,
    message: `Amounts that you typed keep their face value, so ${twoHundred(others[0].party.currency)} becomes ${twoHundred(currency)}. Bunting's own price estimates are worked out again.`,
    confirm: 'Switch',
    cancel: 'New parties only',
  });
  if (switching)
    putPlans(
      plansNotIn(currency).map((plan) =>
        switchCurrency(plan, loadPack(plan.party.themeId), currency),
      ),
    );
}

const OPTIONS = CURRENCIES.map((currency) => ({ value: currency, label: currency }));

export function CurrencyField(): ReactElement {
  const currency = usePreferredCurrency();
  const { name, symbol } = CURRENCY_FACTS[currency];
  return (
    <ChoiceField
      label="Currency"
      hint={`${name} (${symbol})`}
      options={OPTIONS}
      value={currency}
      onChange={chooseCurrency}
    />
  );
}
