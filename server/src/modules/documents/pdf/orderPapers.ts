import {
  dayIn,
  formatAmount,
  formatQty,
  type Locale,
  orderQrText,
  parseQty,
  parseTaxes,
  sum,
  type TaxRow,
} from '@wdm/domain';
import type {BillContent, DeliveryContent, Goods, SlipContent, Snapshot} from '../snapshot';
import {paperFormats, type PaperFormats} from './formats';
import {type Fact, type Paper, renderPapers} from './paper';
import {wordsIn, type Words} from '@wdm/domain/serverWords';
import type {Table} from './table';

interface Sheet extends Snapshot {
  t: Words<'papers'>;
  format: PaperFormats;
}

type Body = Pick<Paper, 'facts' | 'tables' | 'qr' | 'subtotals' | 'total' | 'notes' | 'signature'>;

type Figure<Line> = [title: Parameters<Words<'papers'>>[0], cell: (line: Line) => string];

const FIGURE_WIDTHS: Partial<Record<Figure<unknown>[0], number>> = {amount: 76, taxRate: 36};

/** SKU, product and unit, followed by one numeric column for each entry of `figures`. */
function goodsTable<Line extends Goods>({t}: Sheet, lines: Line[], figures: Figure<Line>[]): Table {
  return {
    columns: [
      {title: t('sku'), width: 84},
      {title: t('product')},
      {title: t('unit'), width: 48},
      ...figures.map(([title]) => ({title: t(title), width: FIGURE_WIDTHS[title] ?? 62, numeric: true})),
    ],
    rows: lines.map(line => [line.sku, line.name, line.unit, ...figures.map(([, cell]) => cell(line))]),
  };
}

function taxSummary({t, format, business: {currency}}: Sheet, taxes: TaxRow[]): Fact[] {
  const beforeTax = formatAmount(sum(parseTaxes(taxes, currency).map(each => each.net)), currency);
  return [
    {label: t('beforeTax'), value: format.price(beforeTax)},
    ...taxes.map(({rate, net, tax}) => ({
      label: t('taxAtRate', {rate: format.qty(rate), net: format.price(net)}),
      value: format.price(tax),
    })),
  ];
}

function priced(sheet: Sheet, {lines, taxes}: BillContent, totalLabel: 'total' | 'totalCredited') {
  const {t, format, total} = sheet;
  const rate: Figure<BillContent['lines'][number]> = ['taxRate', line => `${format.qty(line.taxRate ?? '0')}%`];
  const table = goodsTable(sheet, lines, [
    ['qty', line => format.qty(line.qty)],
    ['unitPrice', line => format.price(line.unitPrice)],
    ...(taxes ? [rate] : []),
    ['amount', line => format.price(line.amount)],
  ]);
  return {
    tables: [table],
    subtotals: taxes && taxSummary(sheet, taxes),
    total: total === null ? undefined : {label: t(totalLabel), value: format.money(total)},
  };
}

function deliveryNote(sheet: Sheet, content: DeliveryContent, image?: Buffer): Body {
  const {t, format} = sheet;
  const short = ({qtyOrdered, qtyDelivered}: DeliveryContent['lines'][number]) =>
    qtyOrdered === qtyDelivered ? '' : format.qty(formatQty(parseQty(qtyOrdered) - parseQty(qtyDelivered)));
  const figures: Figure<DeliveryContent['lines'][number]>[] = [
    ['ordered', line => format.qty(line.qtyOrdered)],
    ['delivered', line => format.qty(line.qtyDelivered)],
    ['remainder', line => (line.notWanted ? '' : short(line))],
  ];
  const due = content.remainderDueDate;
  const notes = due ? [{label: t('remainder'), value: t('remainderDue', {day: format.day(due)})}] : [];
  if (content.lines.some(line => line.notWanted)) {
    figures.push(['notWanted', line => (line.notWanted ? short(line) : '')]);
    notes.push({label: t('notWanted'), value: t('notWantedHint')});
  }
  return {
    facts: [],
    tables: [goodsTable(sheet, content.lines, figures)],
    notes,
    signature: {image, caption: t('signedBy', {name: content.signerName, time: format.time(sheet.issuedAt)})},
  };
}

function receiptSlip(sheet: Sheet, content: SlipContent): Body {
  const {t, format} = sheet;
  return {
    facts: [{label: t('deliveryDue'), value: format.day(content.dueDate)}],
    qr: orderQrText(content.qrToken),
    ...priced(sheet, content, 'total'),
    notes: [{label: t('note'), value: content.note}],
    signature: {caption: t('checkedBy')},
  };
}

function bodyOf(sheet: Sheet, signatureImage?: Buffer): Body {
  const {t, format, content, orderCode} = sheet;
  switch (content.kind) {
    case 'invoice': {
      const facts = [
        {label: t('order'), value: orderCode},
        {label: t('paymentDue'), value: format.day(content.dueDate)},
      ];
      const notes = [{label: t('howToPay'), value: content.paymentDetails}];
      return {facts, notes, ...priced(sheet, content, 'total')};
    }
    case 'credit_note': {
      const facts = [{label: t(content.isCorrection ? 'order' : 'return'), value: orderCode}];
      if (content.invoiceNumber) facts.push({label: t('invoice'), value: content.invoiceNumber});
      return {facts, ...priced(sheet, content, 'totalCredited')};
    }
    case 'delivery_note':
      return deliveryNote(sheet, content, signatureImage);
    case 'receipt_slip':
      return receiptSlip(sheet, content);
  }
}

export function renderSnapshot(snapshot: Snapshot, locale: Locale, signatureImage?: Buffer): Promise<Buffer> {
  const {business, party, number, remainderOf, content} = snapshot;
  const [t, format] = [wordsIn(locale, 'papers'), paperFormats(locale, business)];
  const body = bodyOf({...snapshot, t, format}, signatureImage);
  const createdAt = new Date(snapshot.issuedAt);
  const taxIds = content.kind === 'invoice' || content.kind === 'credit_note' ? content : undefined;
  const withTaxId = (details: string[], id?: string) => [...details, id && t('taxId', {id})].filter(Boolean).join('\n');
  const paper: Paper = {
    ...body,
    business: {name: business.name, address: withTaxId([business.address], taxIds?.businessTaxId)},
    title: t(content.kind),
    number,
    subject: {
      label: `${t(content.kind === 'receipt_slip' ? 'supplier' : 'customer')} ${party.code}`,
      name: party.name,
      details: withTaxId([party.address, party.phone], taxIds?.partyTaxId),
    },
    facts: [
      {label: t('date'), value: format.day(dayIn(createdAt, business.timeZone))},
      ...body.facts,
      ...(remainderOf ? [{label: t('remainderOf'), value: remainderOf}] : []),
    ],
  };
  return renderPapers([paper], {locale, createdAt});
}
