import * as v from 'valibot';

import { LIMITS } from '@/domain/limits';

import { between, id, owned, timestamp } from './fields';

export const photoSchema = v.object({
  ...owned,
  /** A name within the app's photo folder, whose full path changes when iOS updates the app. */
  localUri: id,
  addedAt: timestamp,
});

const thoughts = v.optional(v.pipe(v.string(), v.maxLength(LIMITS.reflectionLength)), '');

/** At most one a party. */
export const reflectionSchema = v.object({
  ...owned,
  rating: v.optional(between(1, 5)),
  worked: thoughts,
  changeNext: thoughts,
});

export type Photo = v.InferOutput<typeof photoSchema>;
export type Reflection = v.InferOutput<typeof reflectionSchema>;
