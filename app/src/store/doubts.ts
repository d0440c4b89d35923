import {z} from 'zod';
import {create} from 'zustand';

export const attemptSchema = z.object({
  key: z.string(),
  userId: z.string(),
  route: z.string(),
  url: z.string(),
  /** The title of the screen that it was sent from. */
  screen: z.string(),
  at: z.string(),
});

/** A write that was sent. Nothing of its content is kept. */
export type Attempt = z.output<typeof attemptSchema>;

/** The signed-in user's writes whose answers were lost, until it is known what became of them. */
export const useDoubts = create<{attempts: Attempt[]}>(() => ({attempts: []}));
