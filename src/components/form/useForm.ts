import { useState } from 'react';

import type { Reading, Readings } from '@/domain/reading';

/** `first` marks the error to scroll to. Each attempt to save makes new ones. */
export type FieldError = { message: string; first: boolean };

export type Bound<Value> = { value: Value; onChange: (value: Value) => void; error?: FieldError };

export type Form<Draft> = {
  draft: Draft;
  changed: boolean;
  set(changes: Partial<Draft>): void;
  /** The props that tie a field to one part of the draft. */
  field<Name extends keyof Draft & string>(name: Name): Bound<Draft[Name]>;
  /** Gives the values if every reading is good. Otherwise shows each error beside its field. */
  check<Values>(readings: Readings<Values>): Values | undefined;
};

type Setter = (value: unknown) => void;
type Setters<Draft> = Pick<Form<Draft>, 'set'> & { setterOf(name: string): Setter };

/** Each field keeps one setter, so that a change redraws only the field that it is in. */
function settersFor<Draft>(set: Form<Draft>['set']): Setters<Draft> {
  const setters: Record<string, Setter> = {};
  return {
    set,
    setterOf: (name) =>
      (setters[name] ??= (value): void => set({ [name]: value } as Partial<Draft>)),
  };
}

/** Keeps what a parent is typing apart from the record until it is saved. */
export function useForm<Draft extends object>(start: Draft): Form<Draft> {
  const [initial] = useState(start);
  const [draft, setDraft] = useState(start);
  const [errors, setErrors] = useState<Partial<Record<string, FieldError>>>({});

  const [{ set, setterOf }] = useState(() =>
    settersFor<Draft>((changes) => {
      setDraft((current) => ({ ...current, ...changes }));
      setErrors((current) =>
        Object.fromEntries(Object.entries(current).filter(([name]) => !(name in changes))),
      );
    }),
  );

  function check<Values>(readings: Readings<Values>): Values | undefined {
    const entries = Object.entries<Reading<unknown>>(readings);
    const failures = entries.flatMap(([name, reading]) =>
      reading.ok ? [] : [{ name, message: reading.error }],
    );
    setErrors(
      Object.fromEntries(
        failures.map(({ name, message }, index) => [name, { message, first: index === 0 }]),
      ),
    );
    if (failures.length > 0) return undefined;
    return Object.fromEntries(
      entries.map(([name, reading]) => [name, reading.ok && reading.value]),
    ) as Values;
  }

  return {
    draft,
    changed: JSON.stringify(draft) !== JSON.stringify(initial),
    set,
    field: (name) => ({ value: draft[name], error: errors[name], onChange: setterOf(name) }),
    check,
  };
}
