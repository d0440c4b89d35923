import type {Role, User} from '@wdm/domain';
import type {AnyContext} from '../context';
import {changePosition} from '../modules/accounts';
import {clearInbox} from '../modules/notifications';

export async function changeAccess(
  ctx: AnyContext,
  identifier: string,
  to: {role?: Role; partyCode?: string},
): Promise<User> {
  const {user, isChanged} = await changePosition(ctx, identifier, to);
  // Its notifications tell of orders that the account may no longer see.
  if (isChanged) await clearInbox(ctx.db, user.id);
  return user;
}
