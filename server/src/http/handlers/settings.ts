import type {settingsRoutes} from '@wdm/domain';
import {updateSettings} from '../../workflows/updateSettings';
import type {Handlers} from './types';

export const settingsHandlers: Handlers<typeof settingsRoutes> = {
  getSettings: async ctx => ctx.settings,
  updateSettings: (ctx, {body}) => updateSettings(ctx, body),
};
