import {amountField, currencyDecimals, dayField, tryParseDecimal} from '@wdm/domain';
import type {AnyContext} from '../../context';
import {setOpeningBalance} from '../../modules/billing';
import type {Columns} from '../../sheets/columns';
import {plainMoney, type List} from './list';
import {partyCodeColumn, partyFinder} from './references';

const columns = {
  customer: {...partyCodeColumn, heading: 'debtor'},
  name: {heading: 'companyName', holds: 'remark'},
  amount: {heading: 'amount', holds: 'money', required: true, schema: amountField},
  dueDate: {heading: 'dueDate', holds: 'day', schema: dayField},
} as const satisfies Columns;

async function readBalances({db, settings}: AnyContext) {
  const balances = await db
    .selectFrom('invoices')
    .innerJoin('parties', 'parties.id', 'partyId')
    .select(['partyId', 'code as customer', 'name', 'total', 'dueDate'])
    .where('orderId', 'is', null)
    .orderBy('codeKey')
    .execute();
  return balances.map(({total, ...rest}) => ({
    amount: plainMoney(total, currencyDecimals(settings.currency)),
    ...rest,
  }));
}

/** What customers owed before the business moved in. */
export const balanceList: List<typeof columns, {partyId: string; amount: string; dueDate: string}> = {
  columns,
  batchSize: 25,
  rows: readBalances,

  async planner(ctx) {
    const findCustomer = await partyFinder(ctx.db, 'customer');
    const stored = new Map((await readBalances(ctx)).map(balance => [balance.partyId, balance]));
    const decimals = currencyDecimals(ctx.settings.currency);
    return {
      plan(row) {
        const customer = findCustomer(row);
        if (!customer || !row.isFirst('customer', customer.id)) return undefined;
        const before = stored.get(customer.id);
        const after = {amount: row.values.amount, dueDate: row.values.dueDate ?? before?.dueDate ?? ctx.today};
        if (tryParseDecimal(after.amount, decimals) === null) return row.refuse('amount', 'currency_decimals');
        const owesNothing = !before && after.amount === '0';
        return {
          title: customer.name,
          before: owesNothing ? after : before,
          after,
          change: {partyId: customer.id, ...after},
        };
      },
    };
  },

  async save(ctx, changes) {
    for (const {partyId, ...balance} of changes) await setOpeningBalance(ctx, partyId, balance);
  },
};
