import type {billingRoutes} from '@wdm/domain';
import type {Handlers} from '../../http/handlers';
import {getDebt, listBalances} from './debt';
import {listInvoices} from './invoices';
import {setOpeningBalance} from './openingBalance';
import {listPayments, recordPayment, reversePayment} from './payments';

export const billingHandlers: Handlers<typeof billingRoutes> = {
  listInvoices: (ctx, {query}) => listInvoices(ctx, query),
  getDebt: (ctx, {query}) => getDebt(ctx, query),
  listBalances: (ctx, {query}) => listBalances(ctx, query),
  listPayments: (ctx, {query}) => listPayments(ctx, query),
  recordPayment: (ctx, {body}) => recordPayment(ctx, body),
  reversePayment: (ctx, {params}) => reversePayment(ctx, params.id),
  setOpeningBalance: (ctx, {params, body}) => setOpeningBalance(ctx, params.id, body),
};
