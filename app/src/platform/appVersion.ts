import {version} from '../../package.json';

const rank = (dotted: string) => dotted.split('.').reduce((total, part) => total * 1000 + Number(part), 0);

export async function isOutdated(askOldestApp: () => Promise<string | undefined>): Promise<boolean> {
  return rank(version) < rank((await askOldestApp()) ?? version);
}

/** Starts the newest version. A phone app cannot: it gets that from whoever built it. */
export const restartApp: (() => void) | null = null;
