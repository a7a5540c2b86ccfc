/** What typed text turned out to be: a value, or a message that names the cause. */
export type Parsed<T> = { ok: true; value: T } | Rejected;

export interface Rejected {
  ok: false;
  error: string;
}

export function accept<T>(value: T): Parsed<T> {
  return { ok: true, value };
}

export function reject(error: string): Rejected {
  return { ok: false, error };
}

export type FieldErrors = Partial<Record<string, string>>;
export type Checked<T> = { ok: true; value: T } | { ok: false; errors: FieldErrors };

/** Gives every field's value, or every field's error. */
export function checkFields<T extends object>(fields: { [K in keyof T]: Parsed<T[K]> }): Checked<T> {
  const value: Record<string, unknown> = {};
  const errors: FieldErrors = {};
  for (const [name, field] of Object.entries<Parsed<unknown>>(fields)) {
    if (field.ok) value[name] = field.value;
    else errors[name] = field.error;
  }
  return Object.keys(errors).length > 0 ? { ok: false, errors } : { ok: true, value: value as T };
}
