import { afterEach, expect, test, vi } from 'vitest';

import { PRO_PRODUCT_ID } from '@/native/billing.types';

import { billing } from './billing';

const stored = vi.hoisted(() => new Map<string, string>());

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async (key: string) => stored.get(key) ?? null,
    setItem: async (key: string, value: string) => void stored.set(key, value),
  },
}));

afterEach(() => {
  stored.clear();
  vi.useRealTimers();
});

test('sells Pro by default, and remembers it', async () => {
  expect(await billing.getPrice()).toEqual({ status: 'ok', proUnlocked: false, price: '£4.99' });
  expect(await billing.buy(PRO_PRODUCT_ID)).toEqual({ status: 'ok', proUnlocked: true });
  expect(await billing.restore()).toEqual({ status: 'ok', proUnlocked: true });
});

test.each([
  ['cancel', { status: 'cancelled' }, '£4.99'],
  ['fail', { status: 'failed' }, '£4.99'],
  ['pending', { status: 'ok', pending: true }, '£4.99'],
  ['offline', { status: 'failed' }, undefined],
])('sells nothing when set to %s', async (outcome, expected, price) => {
  stored.set('dev-store/outcome', outcome);
  expect(await billing.buy(PRO_PRODUCT_ID)).toEqual({ ...expected, proUnlocked: false });
  expect(await billing.restore()).toEqual({ status: expected.status, proUnlocked: false });
  expect((await billing.getPrice()).price).toBe(price);
});

test('announces an approval and a refund made through storage', async () => {
  vi.useFakeTimers();
  const listener = vi.fn();
  const stop = billing.onChange(listener);
  for (const owned of ['true', 'refunded']) {
    stored.set('dev-store/owned', owned);
    await vi.advanceTimersByTimeAsync(2_000);
  }
  stop();
  expect(listener.mock.calls.flat()).toEqual([
    { status: 'ok', proUnlocked: true },
    { status: 'ok', proUnlocked: false, refunded: true },
  ]);
  expect(vi.getTimerCount()).toBe(0);
});
