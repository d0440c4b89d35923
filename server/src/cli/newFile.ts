import {writeFile} from 'node:fs/promises';
import {Refusal} from '../refusal';

/** Only its owner can read it, and it never replaces another. */
export const writeNewFile = (file: string, bytes: Uint8Array): Promise<void> =>
  writeFile(file, bytes, {flag: 'wx', mode: 0o600, flush: true}).catch(error => {
    throw error.code === 'EEXIST' ? new Refusal(`${file} exists already. Choose another name.`) : error;
  });
