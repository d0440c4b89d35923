import type {Trouble} from '@wdm/domain';

type LiveKind = Extract<Trouble['kind'], 'writes' | 'upkeep'>;

export const describeFault = (error: unknown): string => (error instanceof Error ? error.message : String(error));

/** What a server knows to be wrong and cannot write down, since the store may be the trouble. */
export class LiveTroubles {
  readonly #troubles = new Map<LiveKind, Trouble>();

  raise(kind: LiveKind, error: unknown, now: Date): void {
    const since = this.#troubles.get(kind)?.since ?? now.toISOString();
    this.#troubles.set(kind, {kind, since, detail: describeFault(error)});
  }

  clear(kind: LiveKind): void {
    this.#troubles.delete(kind);
  }

  list(): Trouble[] {
    return [...this.#troubles.values()];
  }
}
