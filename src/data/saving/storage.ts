/** The part of AsyncStorage that the app uses. */
export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
};

export const KEY_PREFIX = 'bunting/';

export function keyOf(name: string): string {
  return KEY_PREFIX + name;
}
