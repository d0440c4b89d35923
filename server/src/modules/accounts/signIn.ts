import {DomainError} from '@wdm/domain';
import {runWrite, type Runtime} from '../../context';
import {passwordMatches} from './secrets';
import {openSession} from './sessions';
import {findUser, readUser} from './users';

export async function signIn(runtime: Runtime, address: string, input: {identifier: string; password: string}) {
  const user = await findUser(runtime.store.db, input.identifier);
  if (!(await passwordMatches(user?.passwordHash, input.password)) || !user) throw new DomainError('wrong_credentials');
  if (user.disabledAt) throw new DomainError('account_disabled');
  return runWrite(runtime, {user: null}, async ctx => ({
    accessToken: await openSession(ctx, user.id, address),
    user: await readUser(ctx.db, user.id),
  }));
}
