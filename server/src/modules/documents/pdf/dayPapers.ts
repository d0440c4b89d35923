import {formatQty, groupBy, inShelfOrder, orderQrText, sum} from '@wdm/domain';
import type {PickLine, PickOrder, PickStop, PickVan, Picking} from '../picking';
import {INK, type About} from './canvas';
import {paperFormats, type PaperFormats} from './formats';
import {renderPapers, type Paper} from './paper';
import {wordsIn, type Words} from '@wdm/domain/serverWords';
import type {Column, Table} from './table';

interface Sheet extends Picking {
  t: Words<'papers'>;
  format: PaperFormats;
}

const MUTED = {color: INK.muted};

const nameOf = ({t}: Sheet, van: PickVan) => [van.roundName, van.driverName].filter(Boolean).join(' · ') || t('noVan');

function vanPaper(sheet: Sheet, van: PickVan, content: Pick<Paper, 'title' | 'facts' | 'tables'>): Paper {
  const subject = {label: sheet.t('van'), name: nameOf(sheet, van), details: ''};
  return {...content, business: sheet.business, number: sheet.format.day(van.day), subject, footnote: subject.name};
}

/** In shelf order. A business without shelves gets no column for them. */
function pickingTable<Line extends PickLine>(
  {t, format}: Sheet,
  lines: Line[],
  more: [Column, (line: Line) => string][],
): Table {
  const columns: typeof more = [
    [{title: t('shelf'), width: 44, bold: true}, line => line.shelf],
    [{title: t('sku'), width: 70}, line => line.sku],
    [
      {title: t('product')},
      ({name, qty, qtyOrdered}) =>
        qty < qtyOrdered ? t('shareOf', {name, qty: format.qty(formatQty(qtyOrdered))}) : name,
    ],
    [{title: t('unit'), width: 48}, line => line.unit],
    [{title: t('qty'), width: 58, numeric: true, bold: true}, line => format.qty(formatQty(line.qty))],
    ...more,
  ];
  const shown = columns.slice(lines.some(line => line.shelf) ? 0 : 1);
  return {
    dense: true,
    columns: shown.map(([column]) => column),
    rows: inShelfOrder(lines).map(line => shown.map(([, cell]) => cell(line))),
  };
}

function totals(sheet: Sheet, van: PickVan): Paper[] {
  const {t} = sheet;
  const orders = van.stops.flatMap(stop => stop.orders).filter(order => order.toPick.length > 0);
  if (orders.length === 0) return [];
  const lines = orders.flatMap(order => order.toPick);
  const products = [...groupBy(lines, line => line.productId).values()]
    .map(same => ({
      ...same[0],
      qty: sum(same.map(line => line.qty)),
      qtyOrdered: sum(same.map(line => line.qtyOrdered)),
      count: same.length,
    }))
    .sort((a, b) => a.name.localeCompare(b.name));
  const table = pickingTable(sheet, products, [
    [{title: t('orders'), width: 50, numeric: true}, product => String(product.count)],
    [{title: t('picked'), width: 50, numeric: true}, () => ''],
  ]);
  const facts = [
    {label: t('orders'), value: String(orders.length)},
    {label: t('products'), value: String(products.length)},
  ];
  return [vanPaper(sheet, van, {title: t('pickingTotals'), facts, tables: [table]})];
}

function pickingSlip(sheet: Sheet, van: PickVan, {number, party}: PickStop, order: PickOrder): Paper {
  const {t, format, business} = sheet;
  return {
    business,
    title: t('picking_slip'),
    number: order.code,
    banner: van.driverName === null ? undefined : {label: nameOf(sheet, van), value: t('stopNumber', {number})},
    subject: {
      label: `${t('customer')} ${party.code}`,
      name: party.name,
      details: [party.address, party.phone].filter(Boolean).join('\n'),
    },
    facts: [
      {label: t('deliveryDue'), value: format.day(order.dueDate)},
      ...(order.remainderOf ? [{label: t('remainderOf'), value: order.remainderOf}] : []),
    ],
    qr: orderQrText(order.qrToken),
    tables: [pickingTable(sheet, order.toPick, [[{title: t('counted'), width: 62, numeric: true}, () => '']])],
    notes: [{label: t('note'), value: order.note}],
    signature: {caption: t('checkedBy')},
  };
}

/** Last stop first, as the van is loaded. */
const pickingSlips = (sheet: Sheet, van: PickVan): Paper[] =>
  van.stops
    .toReversed()
    .flatMap(stop =>
      stop.orders.flatMap(order => (order.toPick.length > 0 ? pickingSlip(sheet, van, stop, order) : [])),
    );

function runSheet(sheet: Sheet, van: PickVan): Paper[] {
  const {t, format} = sheet;
  const table: Table = {
    columns: [
      {title: t('stop'), width: 36, bold: true},
      {title: t('customer')},
      {title: t('orders'), width: 130, fixed: true},
      {title: t('signHere'), width: 140, fixed: true},
    ],
    leastRowHeight: 30,
    rows: van.stops.map(({number, party, orders, collect}) => [
      String(number),
      [
        [party.name, {bold: true}],
        [party.address],
        [party.phone, MUTED],
        [collect ? t('collect', {amount: format.money(collect)}) : '', {bold: true}],
        [party.deliveryInstructions, {bold: true, color: INK.brand, maxHeight: 130}],
        [[...new Set(orders.map(order => order.note))].join(' ').trim(), {maxHeight: 130}],
      ],
      orders.map(({code, lineCount, remainderOf}) => [
        `${code} · ${remainderOf ? t('remainder') : t('lines', {count: lineCount})}`,
      ]),
    ]),
  };
  const facts = [{label: t('stops'), value: String(van.stops.length)}];
  return [vanPaper(sheet, van, {title: t('runSheet'), facts, tables: [table]})];
}

const PARTS = {totals, slips: pickingSlips, runSheet};

/** One stack for each van, so that the print can be handed out as it comes. */
export function renderPicking(picking: Picking, {locale, createdAt}: Omit<About, 'title'>): Promise<Buffer> {
  const sheet = {...picking, t: wordsIn(locale, 'papers'), format: paperFormats(locale, picking.business)};
  const papers = picking.vans.flatMap(van => picking.parts.flatMap(part => PARTS[part](sheet, van)));
  return renderPapers(papers, {locale, createdAt, ...(papers.length > 1 && {title: sheet.t('dayPapers')})});
}
