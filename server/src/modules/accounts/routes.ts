import {SERVICE_NAME, type accountRoutes} from '@wdm/domain';
import {ok, type Handlers} from '../../http/handlers';
import {readSettings} from '../settings/readSettings';
import {endSessions} from './sessions';
import {signIn} from './signIn';
import {chooseLanguage, readUser} from './users';

export const accountHandlers: Handlers<Omit<typeof accountRoutes, 'changePassword'>> = {
  health: {
    async direct({runtime}) {
      await readSettings(runtime.store.db);
      return {ok: true, service: SERVICE_NAME};
    },
  },
  login: {direct: ({runtime, address}, {body}) => signIn(runtime, address, body)},
  logout: {direct: ({runtime, session}) => endSessions(runtime.store.db, session.user.id, {only: session.id}).then(ok)},
  getMe: ctx => readUser(ctx.db, ctx.user.id),
  updateMe: (ctx, {body}) => chooseLanguage(ctx, body.locale),
};
