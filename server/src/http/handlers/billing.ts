import type {billingRoutes} from '@wdm/domain';
import {
  getDebt,
  listBalances,
  listInvoices,
  listPayments,
  recordPayment,
  reversePayment,
  setOpeningBalance,
} from '../../modules/billing';
import type {Handlers} from './types';

export const billingHandlers: Handlers<typeof billingRoutes> = {
  listInvoices: (ctx, {query}) => listInvoices(ctx, query),
  getDebt: (ctx, {query}) => getDebt(ctx, query),
  listBalances: (ctx, {query}) => listBalances(ctx, query),
  listPayments: (ctx, {query}) => listPayments(ctx, query),
  recordPayment: (ctx, {body}) => recordPayment(ctx, body),
  reversePayment: (ctx, {params}) => reversePayment(ctx, params.id),
  setOpeningBalance: (ctx, {params, body}) => setOpeningBalance(ctx, params.id, body),
};
