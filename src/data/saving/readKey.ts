import { decodeValue, type StoredValue } from './format';
import { byteLength } from './slots';
import { keyOf, type KeyValueStorage } from './storage';

/**
 * `set-aside`: some of the value was damaged, and a copy is kept, so the key may be written.
 * `unreadable` and `newer`: the key must be left as it is.
 */
export type Trouble = 'set-aside' | 'unreadable' | 'newer';

export type KeyReading<Item> = { items: Item[]; bytes: number; trouble?: Trouble };

async function setAside(storage: KeyValueStorage, name: string, text: string): Promise<void> {
  for (let copy = 1; ; copy++) {
    const key = keyOf(`unreadable/${name}/${copy}`);
    const kept = await storage.getItem(key);
    if (kept === null) return storage.setItem(key, text);
    if (kept === text) return;
  }
}

/** Reads what it can of one key. `parse` gives undefined in place of each item that it cannot read. */
export async function readKey<Item>(
  storage: KeyValueStorage,
  name: string,
  parse: (value: StoredValue) => (Item | undefined)[],
): Promise<KeyReading<Item>> {
  const reading: KeyReading<Item> = { items: [], bytes: 0 };
  try {
    const text = await storage.getItem(keyOf(name));
    if (text === null) return reading;
    reading.bytes = byteLength(text);

    const value = decodeValue(text);
    if (value === 'newer') return { ...reading, trouble: 'newer' };
    const parsed = value === 'damaged' ? [undefined] : parse(value);
    reading.items = parsed.filter((item) => item !== undefined);
    if (reading.items.length === parsed.length) return reading;

    await setAside(storage, name, text);
    return { ...reading, trouble: 'set-aside' };
  } catch {
    return { ...reading, trouble: 'unreadable' };
  }
}
