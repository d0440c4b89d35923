/** By the name of the key, as in `KeyboardEvent.key`. */
export type KeyActions = Record<string, ((held: {shiftKey: boolean}) => void) | undefined>;

/** Props that give a view keys of its own in a browser. With `within`, they also work from the controls inside it. */
export const onKeys = (_actions: KeyActions, _options?: {within: boolean}): object => ({});

/** False for an event of a sheet that was opened from inside the view, which React also passes to the view. */
export const isFromInside = (_event: object): boolean => true;
