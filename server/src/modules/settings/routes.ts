import type {settingsRoutes} from '@wdm/domain';
import type {Handlers} from '../../http/handlers';
import {updateSettings} from './updateSettings';

export const settingsHandlers: Handlers<typeof settingsRoutes> = {
  getSettings: async ctx => ctx.settings,
  updateSettings: (ctx, {body}) => updateSettings(ctx, body),
};
