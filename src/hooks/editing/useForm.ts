import { useState } from 'react';

import type { Checked, FieldErrors } from '../../values/input/parsed';

export interface FieldBinding<Value> {
  value: Value;
  error: string | undefined;
  /** How many submits were refused. At each, the first field with an error scrolls into view. */
  refusals: number;
  onChange(value: Value): void;
}

export interface Form<Draft, Value> {
  draft: Draft;
  errors: FieldErrors;
  hasErrors: boolean;
  refusals: number;
  isDirty: boolean;
  change(changes: Partial<Draft>): void;
  /** A change that does not count as the user's edit. */
  preset(changes: Partial<Draft>): void;
  bind<Name extends keyof Draft & string>(name: Name): FieldBinding<Draft[Name]>;
  /** The checked value, or null after showing each field's error. */
  submit(): Value | null;
}

/** Keeps what was typed as typed. After a first submit, the errors follow each edit. */
export function useForm<Draft extends object, Value>(
  initial: Draft,
  check: (draft: Draft) => Checked<Value>,
): Form<Draft, Value> {
  const [start, setStart] = useState(initial);
  const [draft, setDraft] = useState(initial);
  const [submitted, setSubmitted] = useState(false);
  const [refusals, setRefusals] = useState(0);
  const checked = submitted ? check(draft) : null;
  const errors = checked && !checked.ok ? checked.errors : {};
  const change = (changes: Partial<Draft>): void => setDraft((current) => ({ ...current, ...changes }));

  return {
    draft,
    errors,
    hasErrors: checked?.ok === false,
    refusals,
    isDirty: Object.entries(draft).some(([name, value]) => start[name as keyof Draft] !== value),
    change,
    preset(changes) {
      setStart((current) => ({ ...current, ...changes }));
      change(changes);
    },
    bind: (name) => ({
      value: draft[name],
      error: errors[name],
      refusals,
      onChange: (value) => setDraft((current) => ({ ...current, [name]: value })),
    }),
    submit() {
      setSubmitted(true);
      const result = check(draft);
      if (result.ok) return result.value;
      setRefusals((count) => count + 1);
      return null;
    },
  };
}
