import type {billingRoutes, cashRoutes} from '@wdm/domain';
import {
  correctPayment,
  getDebt,
  getStatement,
  handInCash,
  listBalances,
  listHandIns,
  listHeldCash,
  listInvoices,
  listPayments,
  recordPayment,
  reversePayment,
  setOpeningBalance,
} from '../../modules/billing';
import {getStatementPdf} from '../../views/statementPaper';
import {takePayment} from '../../workflows/takePayment';
import type {Handlers} from './types';

export const billingHandlers: Handlers<typeof billingRoutes & typeof cashRoutes> = {
  listInvoices: (ctx, {query}) => listInvoices(ctx, query),
  getDebt: (ctx, {query}) => getDebt(ctx, query),
  listBalances: (ctx, {query}) => listBalances(ctx, query),
  listPayments: (ctx, {query}) => listPayments(ctx, query),
  recordPayment: (ctx, {body}) => recordPayment(ctx, body),
  reversePayment: (ctx, {params}) => reversePayment(ctx, params.id),
  setOpeningBalance: (ctx, {params, body}) => setOpeningBalance(ctx, params.id, body),
  correctPayment: (ctx, {params, body}) => correctPayment(ctx, params.id, body),
  getStatement: (ctx, {query}) => getStatement(ctx, query),
  getStatementPdf: (ctx, {query}) => getStatementPdf(ctx, query),
  takePayment: (ctx, {params, body}) => takePayment(ctx, params.id, body),
  listHeldCash: (ctx, {query}) => listHeldCash(ctx, query),
  listHandIns: (ctx, {query}) => listHandIns(ctx, query),
  handInCash: (ctx, {body}) => handInCash(ctx, body.driverId, body),
};
