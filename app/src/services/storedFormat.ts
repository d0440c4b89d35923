import type {z} from 'zod';

const MARK = /^v(\d+):/;

interface History {
  /** The first takes a value from format 1 to format 2, and so on. Add one for each change, and never edit one. */
  upgrades?: ((older: never) => unknown)[];
  /** Reads a value without a mark, as the first release wrote it, into format 1. JSON, unless this says otherwise. */
  unmarked?: (text: string) => unknown;
}

export interface StoredFormat<Value> {
  write(value: Value): string;
  /** Undefined if the text is missing, damaged, or from a later version of the app. */
  read(text: string | null | undefined): Value | undefined;
}

/** How one kind of value is kept on the device, where it outlives updates of the app. */
export function storedFormat<Value>(
  schema: z.ZodType<Value>,
  {upgrades = [], unmarked = JSON.parse}: History = {},
): StoredFormat<Value> {
  const newest = upgrades.length + 1;

  function upgraded(text: string): unknown {
    const mark = MARK.exec(text);
    const format = Number(mark?.[1] ?? 1);
    if (format > newest) throw new Error(`Format ${format} is from a later version`);
    const stored: unknown = mark ? JSON.parse(text.slice(mark[0].length)) : unmarked(text);
    return upgrades.slice(format - 1).reduce((value, upgrade) => upgrade(value as never), stored);
  }

  return {
    write: value => `v${newest}:${JSON.stringify(value)}`,
    read(text) {
      if (typeof text !== 'string') return undefined;
      try {
        return schema.parse(upgraded(text));
      } catch {
        return undefined;
      }
    },
  };
}
