import {z} from 'zod';
import {DomainError} from './errors';

const scalar = z.union([z.string(), z.number(), z.boolean(), z.null()]);
const seenValue = z.union([scalar, z.array(z.union([scalar, z.record(z.string(), scalar)]))]);

export type SeenFields = Record<string, z.output<typeof seenValue>>;

/** Makes a route's body an edit, which says what its sender saw. The server merges it with `mergeEdit`. */
export const editOf = <Shape extends z.ZodRawShape>(body: z.ZodObject<Shape>) =>
  body.extend({
    was: z
      .record(z.string(), seenValue)
      .optional()
      .describe(
        'The fields as the sender read them. A field sent as it was read is left alone, and one that somebody else has changed too is answered with 409',
      ),
  });

type Fields = Record<string, unknown>;

/** A form shows a missing value as an empty one. */
const same = (a: unknown, b: unknown) => JSON.stringify(a ?? '') === JSON.stringify(b ?? '');

/** Refuses if any of the fields in `seen` is no longer as it was seen, and says what they are now. */
export function assertUnchanged(record: object, seen: Fields): void {
  const changed = Object.entries(record).filter(([name, value]) => name in seen && !same(value, seen[name]));
  if (changed.length === 0) return;
  throw new DomainError('edit_conflict', {
    fields: changed.map(([name]) => name).join(', '),
    current: JSON.stringify(Object.fromEntries(changed)),
  });
}

/**
 * The body with only what its sender really changed. A field that `schema` requires, and the sender left alone, gets
 * its present value. `record` is in the API's own form.
 */
export function mergeEdit(schema: z.ZodObject, record: object, {was, ...sent}: Fields & {was: Fields}): Fields {
  const now = record as Fields;
  const merged: Fields = {};
  const contested: Fields = {};
  for (const [name, value] of Object.entries(sent)) {
    const isKnown = name in was && name in now;
    if (isKnown && same(value, was[name])) {
      if (!schema.shape[name].safeParse(undefined).success) merged[name] = now[name] ?? value;
      continue;
    }
    merged[name] = value;
    if (isKnown && !same(value, now[name])) contested[name] = was[name];
  }
  assertUnchanged(record, contested);
  return merged;
}
