import type {operationRoutes} from '@wdm/domain';
import {closeKey} from '../../idempotency/firstAnswers';
import {listTroubles} from '../../upkeep/troubles';
import type {Handlers} from './types';

export const operationHandlers: Handlers<typeof operationRoutes> = {
  closeKey: (ctx, {body}) => closeKey(ctx, body.key),
  getServerStatus: {direct: async ({runtime}) => ({troubles: await listTroubles(runtime)})},
};
