import type {StatementEntry, StatementQuery} from '@wdm/domain';
import {wordsIn} from '@wdm/domain/serverWords';
import type {Context} from '../context';
import type {FileResponse} from '../fileResponse';
import {getStatement} from '../modules/billing';
import {paperFormats, print, readAddressee} from '../modules/documents';

export async function getStatementPdf(ctx: Context, query: StatementQuery): Promise<FileResponse> {
  const {settings, user} = ctx;
  const {partyId, opening, closing, entries} = await getStatement(ctx, query);
  const {party} = await readAddressee(ctx.db, partyId);
  const [t, billing] = [wordsIn(user.locale, 'papers'), wordsIn(user.locale, 'billing')];
  const format = paperFormats(user.locale, settings);

  const describe = ({kind, number, orderCode, method, note}: StatementEntry) =>
    [billing(`entry.${kind}`), number, method && billing(`methods.${method}`), orderCode, note]
      .filter(Boolean)
      .join(' · ');
  const table = {
    columns: [
      {title: t('date'), width: 84},
      {title: t('entry')},
      {title: billing('amount'), width: 80, numeric: true},
      {title: t('balance'), width: 80, numeric: true},
    ],
    rows: [
      [format.day(query.from), billing('broughtForward'), '', format.price(opening)],
      ...entries.map(entry => [
        format.day(entry.day),
        describe(entry),
        format.price(entry.amount),
        format.price(entry.balance),
      ]),
    ],
  };
  const inCredit = closing.startsWith('-');
  const paper = {
    business: settings,
    title: billing('statement'),
    number: party.code,
    subject: {label: t('customer'), name: party.name, details: party.address},
    facts: [
      {label: t('date'), value: format.day(ctx.today)},
      {label: t('from'), value: format.day(query.from)},
      {label: t('to'), value: format.day(query.to)},
    ],
    tables: [table],
    total: {label: t(inCredit ? 'inCredit' : 'balanceDue'), value: format.money(closing.replace('-', ''))},
    notes: inCredit ? [] : [{label: t('howToPay'), value: settings.paymentDetails}],
  };
  const fileName = `statement-${party.code.replace(/[^\w-]/g, '_')}-${query.from}-${query.to}.pdf`;
  return print(ctx, fileName, {kind: 'papers', papers: [paper]});
}
