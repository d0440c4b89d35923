import type {importRoutes} from '@wdm/domain';
import {parseMatches} from '../../sheets/matches';
import {importList} from '../../workflows/import/importList';
import {offThread} from '../../workflows/import/thread';
import type {Handlers} from './types';

export const importHandlers: Handlers<typeof importRoutes> = {
  importList: {
    inSteps({runtime, session}, {params: {kind}, query, upload}, keepAnswer) {
      const options = {...query, dryRun: query.dryRun === 'true', columns: parseMatches(query.columns?.split('\n'))};
      return importList(runtime, session.user, {kind, bytes: upload, options}, keepAnswer);
    },
  },
  exportList: (ctx, {params, query}) =>
    offThread(ctx, {name: 'export', input: {...params, ...query, locale: ctx.user.locale}}),
};
