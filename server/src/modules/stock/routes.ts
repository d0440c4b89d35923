import type {stockRoutes} from '@wdm/domain';
import type {Handlers} from '../../http/handlers';
import {adjustStock, countShelf} from './corrections';
import {listStockMovements} from './movements';
import {listStockProposals} from './proposals';

export const stockHandlers: Handlers<typeof stockRoutes> = {
  adjustStock: (ctx, {body}) => adjustStock(ctx, body),
  countShelf: (ctx, {body}) => countShelf(ctx, body),
  listStockMovements: (ctx, {query}) => listStockMovements(ctx, query),
  listStockProposals: (ctx, {query}) => listStockProposals(ctx, query),
};
