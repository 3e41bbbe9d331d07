type Scalar = string | number | boolean;
export type FieldValue = Scalar | Scalar[] | null;

/** One field that an edit changed, named by its dotted path, such as `steps.0.text.es`. */
export interface Difference {
  path: string;
  before: FieldValue;
  after: FieldValue;
}

const isScalar = (value: unknown) => typeof value !== 'object';

/** Every filled-in field by path. Blank, null, absent and an empty list all mean the same, and are left out. */
export function fieldsOf(value: unknown, path = '', fields = new Map<string, FieldValue>()) {
  if (value === null || value === undefined || value === '') return fields;
  if (isScalar(value) || (Array.isArray(value) && value.length > 0 && value.every(isScalar)))
    return fields.set(path, value as FieldValue);
  for (const [name, part] of Object.entries(value)) fieldsOf(part, path ? `${path}.${name}` : name, fields);
  return fields;
}

export function differencesBetween(before: unknown, after: unknown): Difference[] {
  const [old, current] = [fieldsOf(before), fieldsOf(after)];
  return [...new Set([...current.keys(), ...old.keys()])]
    .map((path) => ({ path, before: old.get(path) ?? null, after: current.get(path) ?? null }))
    .filter(
      (field) => field.before !== field.after && JSON.stringify(field.before) !== JSON.stringify(field.after),
    );
}

export const differs = (before: unknown, after: unknown) => differencesBetween(before, after).length > 0;
