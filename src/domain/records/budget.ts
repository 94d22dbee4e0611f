import * as v from 'valibot';

import { day, flag, generatable, id, money, owned, title } from './fields';

export const categorySchema = v.object({
  ...generatable,
  name: title,
  estimateMinor: money,
  /** A renamed category still follows the budget. One with this flag does not. */
  estimateSetByParent: flag,
});

export const expenseSchema = v.object({
  ...owned,
  categoryId: id,
  label: title,
  amountMinor: money,
  date: day,
  sourceTool: v.optional(id),
  /** The record in `sourceTool` that this pays for. Unset when it pays for the tool's whole list. */
  sourceItem: v.optional(id),
});

export type Category = v.InferOutput<typeof categorySchema>;
export type Expense = v.InferOutput<typeof expenseSchema>;
