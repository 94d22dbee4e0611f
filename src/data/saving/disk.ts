import { encodeValue } from './format';
import { JOURNAL, load, type Loaded } from './load';
import {
  changedSlots,
  type Contents,
  jsonIn,
  NO_CONTENTS,
  NO_PARTY,
  type RecordType,
  type Slot,
} from './slots';
import { KEY_PREFIX, keyOf, type KeyValueStorage } from './storage';

/** Knows what storage holds, and writes the difference. Its calls must not overlap. */
export type Disk = {
  saved(): Contents;
  read(): Promise<Loaded>;
  write(contents: Contents): Promise<void>;
  /** Removes everything but the entitlement. */
  erase(): Promise<void>;
};

function distinct(slots: Slot[]): Slot[] {
  return [...new Map(slots.map((slot) => [`${slot.type}/${slot.partyId}`, slot])).values()];
}

function encodeJournal(contents: Contents, slots: Slot[]): string {
  return encodeValue(
    slots.map(
      (slot) =>
        `{"type":"${slot.type}","partyId":${JSON.stringify(slot.partyId)},"records":[${jsonIn(contents, slot)}]}`,
    ),
  );
}

export function createDisk(storage: KeyValueStorage): Disk {
  let saved = NO_CONTENTS;
  let strays: Loaded['strays'] = {};
  let unsettled: Slot[] = [];
  // While a journal may be in storage, every write renews it, or a launch would replay old records.
  let journalOpen = false;

  function encodeKey(contents: Contents, type: RecordType): string {
    const runs = [NO_PARTY, ...contents.plans.keys()].map((partyId) =>
      jsonIn(contents, { type, partyId }),
    );
    return encodeValue([...runs, ...(strays[type] ?? [])]);
  }

  return {
    saved: () => saved,

    async read() {
      const loaded = await load(storage);
      ({ contents: saved, strays, unsettled } = loaded);
      journalOpen = unsettled.length > 0 || loaded.troubles[JOURNAL] === 'set-aside';
      return loaded;
    },

    async write(contents) {
      unsettled = distinct([...unsettled, ...changedSlots(saved, contents)]);
      const types = new Set(unsettled.map((slot) => slot.type));
      journalOpen ||= types.size > 1;

      if (journalOpen) await storage.setItem(keyOf(JOURNAL), encodeJournal(contents, unsettled));
      for (const type of types) await storage.setItem(keyOf(type), encodeKey(contents, type));
      if (journalOpen) await storage.removeItem(keyOf(JOURNAL));

      saved = contents;
      unsettled = [];
      journalOpen = false;
    },

    async erase() {
      // Parties go first, in one journalled write, so that a crash leaves none half there.
      const nothing = { ...NO_CONTENTS, entitlement: saved.entitlement };
      await this.write(nothing);
      strays = {};
      for (const key of await storage.getAllKeys()) {
        if (key.startsWith(KEY_PREFIX) && key !== keyOf('entitlement'))
          await storage.removeItem(key);
      }
    },
  };
}
