import {priceField, qtyField, reasonField, type Change} from '@wdm/domain';
import {z} from 'zod';
import type {Choice} from '../ui';

export type Typed = Record<string, string>;

export interface Figure {
  /** Its name among the form's values. */
  key: string;
  figure: Change['figure'] | 'rest';
  was: string;
  /** Makes it a choice, and not a number. */
  options?: readonly Choice<string>[];
  /** What a quantity may be far above only after a question. */
  expected?: string;
  shownIf?: (typed: Typed) => boolean;
}

/** One product, with the figures that were confirmed for it. */
export interface Correctable {
  id: string;
  name: string;
  unit: string;
  figures: Figure[];
}

const ruleOf = ({figure, options}: Figure) => (options ? z.string() : figure === 'price' ? priceField : qtyField);

export const schemaOf = (figures: readonly Figure[]): z.ZodType<Typed> =>
  z.object({...Object.fromEntries(figures.map(figure => [figure.key, ruleOf(figure)])), reason: reasonField});

/** The typed values that differ from what was confirmed. */
export const differences = (figures: readonly Figure[], typed: Typed): Partial<Typed> =>
  Object.fromEntries(
    figures
      .filter(
        ({key, was, options, shownIf}) =>
          (shownIf?.(typed) ?? true) && (options ? typed[key] !== was : Number(typed[key]) !== Number(was)),
      )
      .map(({key}) => [key, typed[key]]),
  );
