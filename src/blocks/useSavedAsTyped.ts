import { useState } from 'react';

import type { Bound, FieldError } from '@/components/form/useForm';
import { LIMITS } from '@/domain/limits';
import { type Reading, readText } from '@/domain/reading';

/** `over` is the stored value that the typing stands in for. */
type Typing = { typed: string; over: string; error?: FieldError };

const NOT_SAVED = 'This has not been saved. Copy it somewhere before you leave.';

function readNote(typed: string): Reading<string> {
  return readText(typed, LIMITS.noteLength);
}

/**
 * Ties a field straight to a stored value, a note unless `read` says otherwise. What cannot be
 * saved stays in the field with its error. A change made elsewhere takes the field over.
 */
export function useSavedAsTyped(
  stored: string,
  save: (value: string) => boolean,
  read: (typed: string) => Reading<string> = readNote,
): Bound<string> {
  const [typing, setTyping] = useState<Typing>();
  if (typing && typing.over !== stored) setTyping(undefined);

  function onChange(typed: string): void {
    const reading = read(typed);
    if (reading.ok && save(reading.value)) {
      setTyping({ typed, over: reading.value });
      return;
    }
    const message = reading.ok ? NOT_SAVED : reading.error;
    setTyping({ typed, over: stored, error: { message, first: false } });
  }

  return { value: typing?.typed ?? stored, error: typing?.error, onChange };
}
