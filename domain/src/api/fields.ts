import {z} from 'zod';
import {AMOUNT_DIGITS, decimalProblem, PRICE_DECIMALS, QTY_DECIMALS, QTY_DIGITS, type DecimalRule} from '../decimal';
import type {FieldErrorCode} from '../errors';
import {PERCENT_DECIMALS} from '../percent';

export const MAX_LINES = 2000;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_CATEGORY_DEPTH = 20;
export const MAX_BODY_BYTES = 1024 * 1024;

const decimal = (rule: DecimalRule) =>
  z.string('required').superRefine((value, context) => {
    const problem = decimalProblem(value, rule);
    if (problem) context.addIssue({code: 'custom', message: problem});
  });

export const qtyField = decimal({decimals: QTY_DECIMALS, digits: QTY_DIGITS, sign: 'notNegative'});
export const positiveQtyField = decimal({decimals: QTY_DECIMALS, digits: QTY_DIGITS, sign: 'positive'});
export const signedQtyField = decimal({decimals: QTY_DECIMALS, digits: QTY_DIGITS, sign: 'any'});
export const priceField = decimal({decimals: PRICE_DECIMALS, digits: AMOUNT_DIGITS, sign: 'positive'});
/** `parseAmount` then holds these to the currency's own decimals. */
export const amountField = decimal({decimals: PRICE_DECIMALS, digits: AMOUNT_DIGITS, sign: 'notNegative'});
export const positiveAmountField = priceField;

const percent = (most: number, tooLarge: FieldErrorCode) =>
  decimal({decimals: PERCENT_DECIMALS, digits: Infinity, sign: 'notNegative'}).refine(
    value => !(Number(value) > most),
    tooLarge,
  );

export const taxRateField = percent(100, 'tax_too_large');
export const toleranceField = percent(50, 'tolerance_too_large');

// PostgreSQL cannot store NUL, and UTF-8 cannot hold half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;
const ONLY_INVISIBLE = /^[\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]+$/u;

/** Trimmed, and possibly empty. */
export const textField = (maxLength: number, tooLong: FieldErrorCode = 'too_long') =>
  z
    .string('required')
    .trim()
    .max(maxLength, tooLong)
    .refine(value => !UNSTORABLE.test(value), 'bad_characters');

export const nameField = (maxLength = 200) =>
  textField(maxLength)
    .min(1, 'required')
    .refine(value => !ONLY_INVISIBLE.test(value), 'required');
export const noteField = textField(MAX_NOTE_LENGTH, 'note_too_long');
export const taxIdField = textField(40);
export const searchField = textField(200).optional();

export const idField = z
  .string('required')
  .min(1, 'required')
  .regex(/^[\w-]{0,64}$/, 'invalid');
export const idParams = z.object({id: idField});
export const dayField = z.iso.date('not_a_date').regex(/^2[01]/, 'not_a_date');
export const timeField = z.iso.datetime({offset: true, error: 'invalid'});
export const flagQuery = z.enum(['true', 'false']);

export const linesField = <Line extends z.ZodType>(line: Line) =>
  z.array(line, 'required').min(1, 'no_lines').max(MAX_LINES, 'too_many_lines');

export const pageQuery = z.object({
  limit: z.coerce.number<number>().int().min(1).max(200).default(50),
  cursor: textField(2000).optional(),
});

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({items: z.array(item), nextCursor: z.string().nullable()});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const okResponse = z.object({ok: z.literal(true)});
