import { LIMITS } from '@/domain/limits';
import { countOf, sortedBy } from '@/domain/lists';
import type { Plan } from '@/domain/plan';
import type { Photo } from '@/domain/records/keepsakes';
import { counted } from '@/domain/words';

/** Sharp on a phone's whole screen, at about half a megabyte a photo. */
const LONGEST_SIDE = 2048;
export const JPEG_QUALITY = 0.8;

/** A file is written before its record, which another tab may still be waiting to save. */
const GRACE_MS = 24 * 60 * 60 * 1000;

type Size = { width: number; height: number };

/** The size at which a picture is kept. A small one is never enlarged. */
export function keptSize({ width, height }: Size): Size {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** The file's name starts with its time, so that its age is known without its record. */
export function newPhoto(id: string, partyId: string, now: Date): Photo {
  return { id, partyId, localUri: `${now.getTime()}-${id}.jpg`, addedAt: now.toISOString() };
}

export function fileNamesIn(plans: Iterable<Plan>): string[] {
  return [...plans].flatMap(({ photos }) => photos.map(({ localUri }) => localUri));
}

/** Those of the files that no photo uses, and that are too old for one still to claim them. */
export function abandonedFiles(
  names: readonly string[],
  plans: Iterable<Plan>,
  now: Date,
): string[] {
  const used = new Set(fileNamesIn(plans));
  return names.filter((name) => !used.has(name) && now.getTime() - parseInt(name, 10) > GRACE_MS);
}

export function isGalleryFull(plan: Plan): boolean {
  return plan.photos.length >= LIMITS.photos;
}

/** The first photo is the cover. */
export function makeCover(plan: Plan, photoId: string): Plan {
  return { ...plan, photos: sortedBy(plan.photos, ({ id }) => Number(id !== photoId)) };
}

/** What became of one picked file. */
export type PhotoFate = 'added' | 'skipped' | 'unreadable' | 'unsaved';

export function reportOn(fates: readonly PhotoFate[]): string {
  function sentence(fate: PhotoFate, words: string): string {
    const count = countOf(fates, (other) => other === fate);
    return count ? ` ${count} ${words}` : '';
  }
  const added = countOf(fates, (fate) => fate === 'added');

  return [
    `${added ? counted(added, 'photo') : 'No photos'} added.`,
    sentence('skipped', `skipped, as a party holds ${LIMITS.photos} photos.`),
    sentence('unreadable', 'could not be read. Try a JPEG or PNG copy.'),
    sentence('unsaved', 'could not be saved. Free up some space and try again.'),
  ].join('');
}
