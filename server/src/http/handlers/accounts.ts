import {type accountRoutes, SERVICE_NAME} from '@wdm/domain';
import {changePassword, chooseLanguage, readUser, signIn, signOut} from '../../modules/accounts';
import {readSettings} from '../../modules/settings';
import {type Handlers, ok} from './types';

export const accountHandlers: Handlers<typeof accountRoutes> = {
  health: {
    async direct({runtime}) {
      await readSettings(runtime.store.db);
      return {ok: true, service: SERVICE_NAME};
    },
  },
  login: {direct: (call, {body}) => signIn(call, body)},
  logout: {direct: call => signOut(call).then(ok)},
  changePassword: {direct: (call, {body}) => changePassword(call, body).then(ok)},
  getMe: ctx => readUser(ctx.db, ctx.user.id),
  updateMe: (ctx, {body}) => chooseLanguage(ctx, body.locale),
};
