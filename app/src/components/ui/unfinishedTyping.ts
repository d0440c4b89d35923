/** `settled` has changed the value on screen, and `asking` has put a question to the user. */
export type TypingEnd = 'settled' | 'asking' | undefined;

let unfinished: (() => TypingEnd) | undefined;

/** A field calls this while it shows text that its owner has not been given: a tap need not take its focus. */
export function markUnfinished(finish: () => TypingEnd): () => void {
  unfinished = finish;
  return () => {
    if (unfinished === finish) unfinished = undefined;
  };
}

export const finishTyping = (): TypingEnd => unfinished?.();
