import {z} from 'zod';

const CHANGED_FIGURES = ['ordered', 'loaded', 'received', 'delivered', 'price', 'outcome', 'made', 'used'] as const;

/** One figure as it was and as it became. Quantities and prices are decimals, and an outcome is its code. */
export const changeSchema = z.object({
  name: z.string(),
  unit: z.string(),
  figure: z.enum(CHANGED_FIGURES),
  from: z.string(),
  to: z.string(),
});
export type Change = z.infer<typeof changeSchema>;
