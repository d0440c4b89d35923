import type {DayRange, StatementEntry} from '@wdm/domain';
import assert from 'node:assert/strict';
import readWorkbook from 'read-excel-file/node';
import {cents, type World} from './world';

const total = (amounts: unknown[]) => amounts.reduce<number>((sum, amount) => sum + cents(String(amount)), 0);

/** Ticks the export off against the customers' statements and the reports. Gives its totals. */
export async function tickOffExport({warehouse}: World, range: DayRange) {
  const manager = warehouse.manager();
  const sheets = await readWorkbook(await manager.exportAccounts({query: {...range, format: 'xlsx'}}));
  function column(sheet: string, title: string): number {
    const [titles = [], ...rows] = sheets.find(each => each.sheet === sheet)?.data ?? [];
    assert.ok(titles.includes(title), `${sheet} has no column ${title}`);
    return total(rows.map(row => row[titles.indexOf(title)]));
  }

  const statements = await Promise.all(
    warehouse.partyIds.map(partyId => manager.getStatement({query: {partyId, ...range}})),
  );
  const stated = (...kinds: StatementEntry['kind'][]) =>
    total(
      statements.flatMap(({entries}) => entries.flatMap(entry => (kinds.includes(entry.kind) ? entry.amount : []))),
    );
  const [invoiced, credited, paid] = [stated('invoice'), 0 - stated('credit_note'), 0 - stated('payment', 'reversal')];
  const lessCredits = (title: string) => column('Invoices', title) - column('Credit notes', title);
  const {outboundValue} = await manager.reportSummary({query: range});

  const figures = {
    opening: [total(statements.map(each => each.opening)), column('Balances', 'Opening')],
    invoiced: [invoiced, column('Invoices', 'Total'), column('Balances', 'Invoiced')],
    credited: [credited, column('Credit notes', 'Total'), column('Balances', 'Credited')],
    paid: [paid, column('Payments', 'Amount'), column('Balances', 'Paid')],
    closing: [total(statements.map(each => each.closing)), column('Balances', 'Closing')],
    delivered: [cents(outboundValue), column('Invoices', 'Net'), column('Tax by rate', 'Net invoiced')],
    sales: [lessCredits('Net'), column('Lines', 'Net'), column('Tax by rate', 'Net')],
    tax: [lessCredits('Tax'), column('Tax by rate', 'Tax'), invoiced - credited - column('Lines', 'Net')],
  };
  for (const [name, values] of Object.entries(figures)) {
    assert.equal(new Set(values).size, 1, `The export, the statements and the reports differ on ${name}: ${values}`);
  }
  return Object.fromEntries(Object.entries(figures).map(([name, [value]]) => [name, value]));
}
