import {type accountRoutes, SERVICE_NAME} from '@wdm/domain';
import {latestRestore} from '../../db';
import {changePassword, chooseLanguage, readUser, signIn, signOut} from '../../modules/accounts';
import {listTroubles} from '../../upkeep/troubles';
import {type Handlers, ok} from './types';

export const accountHandlers: Handlers<typeof accountRoutes> = {
  health: {
    async direct({runtime}) {
      return {ok: true, service: SERVICE_NAME, needsAttention: (await listTroubles(runtime)).length > 0};
    },
  },
  login: {
    async direct(call, {body}) {
      const restore = await latestRestore(call.runtime.store.db);
      return {...(await signIn(call, body)), restore: restore ? {id: restore.id, backupAt: restore.backupAt} : null};
    },
  },
  logout: {direct: call => signOut(call).then(ok)},
  changePassword: {direct: (call, {body}) => changePassword(call, body).then(ok)},
  getMe: ctx => readUser(ctx.db, ctx.user.id),
  updateMe: (ctx, {body}) => chooseLanguage(ctx, body.locale),
};
