import { useDesk } from '@/blocks/party/context';
import { type Bound, useForm } from '@/components/form/useForm';
import { readThoughts, reflect, THOUGHT_NAMES, type Thoughts } from '@/domain/keepsakes/reflection';

type ThoughtsForm = {
  field(name: keyof Thoughts): Bound<string>;
  /** Whether a field holds text that could not be saved. */
  unsaved: boolean;
  /** Gives the text if it can all be saved. Otherwise scrolls to the error. */
  check(): Thoughts | undefined;
};

/** Saves each note as it is typed. Text that is too long stays in its field, under an error. */
export function useThoughts(saved: Thoughts): ThoughtsForm {
  const { edit } = useDesk();
  const form = useForm<Partial<Thoughts>>({});
  const typed = { ...saved, ...form.draft };
  const readings = readThoughts(typed);

  function field(name: keyof Thoughts): Bound<string> {
    const reading = readings[name];
    return {
      value: typed[name],
      error: reading.ok
        ? undefined
        : (form.field(name).error ?? { message: reading.error, first: false }),
      onChange(text) {
        form.set({ [name]: text });
        const next = readThoughts({ ...typed, [name]: text })[name];
        if (next.ok) edit((plan) => reflect(plan, { [name]: next.value }));
      },
    };
  }

  return {
    field,
    unsaved: THOUGHT_NAMES.some((name) => typed[name].trim() !== saved[name].trim()),
    check: () => form.check(readings),
  };
}
