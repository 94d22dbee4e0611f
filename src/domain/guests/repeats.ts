import { folded } from '@/domain/folded';

function nameKey(name: string): string {
  return folded(name).replace(/[\s.'’\u200b-\u2015-]/g, '');
}

/** For each name, whether it is already a guest or came earlier in `names`. */
export function findRepeats(names: readonly string[], existingNames: readonly string[]): boolean[] {
  const seen = new Set(existingNames.map(nameKey));
  return names.map(nameKey).map((key) => {
    const isRepeat = key !== '' && seen.has(key);
    seen.add(key);
    return isRepeat;
  });
}
