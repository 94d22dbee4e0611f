import { readDietary } from '@/domain/dietary/read';
import { readChildName } from '@/domain/guests/edit';
import { findRepeats } from '@/domain/guests/repeats';
import { countOf } from '@/domain/lists';
import type { Guest } from '@/domain/records/guest';

import type { PastedGuest } from './entry';

export type Correction = { name?: string; included?: boolean };
/** By each line's key. */
export type Corrections = Partial<Record<string, Correction>>;

export type PreviewedGuest = {
  /** Survives edits to other lines of the pasted text. */
  key: string;
  /** As it stands in its field. */
  name: string;
  guest: PastedGuest & Pick<Guest, 'needs'>;
  repeat: boolean;
  /** A repeat is left out unless the parent ticks it: a class can have two Olivers. */
  included: boolean;
  error?: string;
};

export function previewGuests(
  pasted: readonly PastedGuest[],
  corrections: Corrections,
  existing: readonly Guest[],
): PreviewedGuest[] {
  const lines = pasted.map((guest, index) => {
    const namesakes = countOf(
      pasted.slice(0, index),
      (other) => other.childName === guest.childName,
    );
    const key = `${namesakes}:${guest.childName}`;
    return { key, guest, name: corrections[key]?.name ?? guest.childName };
  });
  const repeats = findRepeats(
    lines.map(({ name }) => name),
    existing.map(({ childName }) => childName),
  );

  return lines.map(({ key, guest, name }, index) => {
    const reading = readChildName(name);
    const repeat = repeats[index] ?? false;
    return {
      key,
      name,
      guest: {
        ...guest,
        childName: reading.ok ? reading.value : name,
        needs: readDietary(guest.dietary).needs,
      },
      repeat,
      included: corrections[key]?.included ?? !repeat,
      error: reading.ok ? undefined : reading.error,
    };
  });
}
