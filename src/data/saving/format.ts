import * as v from 'valibot';

import type { RecordType } from './slots';

export type Migration = (type: RecordType, records: unknown[]) => unknown[];

/** Entry n turns version n + 1 into version n + 2. Only ever append. */
const MIGRATIONS: readonly Migration[] = [];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

const storedValueSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    version: v.pipe(v.number(), v.integer(), v.minValue(1)),
    records: v.optional(v.unknown()),
  }),
);

export type StoredValue = { version: number; records: unknown[] };

/** Joins runs of records, each already JSON, into a key's value. */
export function encodeValue(runs: readonly string[]): string {
  return `{"version":${FORMAT_VERSION},"records":[${runs.filter(Boolean).join(',')}]}`;
}

export function decodeValue(text: string): StoredValue | 'newer' | 'damaged' {
  const result = v.safeParse(storedValueSchema, text);
  if (!result.success) return 'damaged';
  const { version, records } = result.output;
  if (version > FORMAT_VERSION) return 'newer';
  return Array.isArray(records) ? { version, records } : 'damaged';
}

export function migrate(
  type: RecordType,
  { version, records }: StoredValue,
  migrations = MIGRATIONS,
): unknown[] {
  return migrations.slice(version - 1).reduce((older, step) => step(type, older), records);
}
