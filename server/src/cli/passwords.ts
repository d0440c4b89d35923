import {newPasswordField} from '@wdm/domain';
import {text} from 'node:stream/consumers';
import {z} from 'zod';
import {generatePassword, hashPassword} from '../modules/accounts';
import {Refusal} from '../refusal';

export interface PasswordOptions {
  passwordStdin?: boolean;
}

const givenPassword = z.object({password: newPasswordField.regex(/^[^\r\n]*$/, 'must be one line')});

async function readPassword(): Promise<string> {
  if (process.stdin.isTTY) throw new Refusal('Pipe the password in: typed here, it would show on the screen.');
  return givenPassword.parse({password: (await text(process.stdin)).replace(/\r?\n$/, '')}).password;
}

/** `generated` is set when nobody knows the password yet, so that it must be shown. */
export async function choosePassword({passwordStdin}: PasswordOptions) {
  const generated = passwordStdin ? undefined : generatePassword();
  return {generated, passwordHash: await hashPassword(generated ?? (await readPassword()))};
}

export const passwordLines = (generated: string | undefined): string[] =>
  generated ? [`Password: ${generated}`, 'It is shown only this once.'] : [];
