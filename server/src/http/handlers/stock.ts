import type {stockRoutes} from '@wdm/domain';
import {listStockMovements} from '../../views/stock/movements';
import {readOffThreadIfLong} from '../../views/longReads';
import {adjustStock, countShelf} from '../../workflows/adjustStock';
import type {Handlers} from './types';

export const stockHandlers: Handlers<typeof stockRoutes> = {
  adjustStock: (ctx, {body}) => adjustStock(ctx, body),
  countShelf: (ctx, {body}) => countShelf(ctx, body),
  listStockMovements: (ctx, {query}) => listStockMovements(ctx, query),
  listStockProposals: (ctx, {query}) => readOffThreadIfLong(ctx, 'stockProposals', query),
};
