import type { ReactElement } from 'react';

import { type Currency, CURRENCY_FACTS } from '@/domain/money/currencies';

import { TextField, type TextFieldProps } from './TextField';

/** An amount as typed, for `readMoney`. */
export function MoneyField({
  currency,
  ...field
}: TextFieldProps & { currency: Currency }): ReactElement {
  const { symbol, decimals } = CURRENCY_FACTS[currency];
  return (
    <TextField
      hint={`In ${symbol}`}
      placeholder={(0).toFixed(decimals)}
      inputMode="decimal"
      selectTextOnFocus
      {...field}
    />
  );
}
