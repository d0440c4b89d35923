import {SERVICE_NAME, type accountRoutes} from '@wdm/domain';
import {ok, type Handlers} from '../../http/handlers';
import {readSettings} from '../settings/readSettings';
import {changePassword, signIn, signOut} from './signIn';
import {chooseLanguage, readUser} from './users';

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
