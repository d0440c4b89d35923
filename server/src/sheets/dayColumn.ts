import {DATE_ORDERS, type DateOrder} from '@wdm/domain';
import {format, isValid, parse} from 'date-fns';
import {cellText, type Cell} from './cell';
import {agreedWay} from './numberColumn';
import type {Reading} from './SheetError';

const TIME = /[T ]\d{1,2}:\d\d(:[\d.]+)?( ?[AP]M|Z)?$/i;
const CLEAR = ['yyyy M d', 'yyyyMMdd', 'd MMMM yy', 'd MMMM yyyy', 'MMMM d yyyy'];
const SPELLINGS: Record<DateOrder, string[]> = {
  'day-first': ['d M yy', 'd M yyyy', ...CLEAR],
  'month-first': ['M d yy', 'M d yyyy', ...CLEAR],
};
/** A year of two digits is the one nearest to this. */
const MID_CENTURY = new Date(2049, 0, 1);

function readAs(order: DateOrder, text: string): string | undefined {
  const words = text.replace(TIME, '').replace(/[\s,./-]+/g, ' ');
  for (const spelling of SPELLINGS[order]) {
    const date = parse(words, spelling, MID_CENTURY);
    if (isValid(date) && date.getFullYear() >= 1900) return format(date, 'yyyy-MM-dd');
  }
  return undefined;
}

/** A reader for the dates of one column. 01/02/2027 needs a stated order, or one that the other cells show. */
export function dayReader(column: readonly Cell[], stated: DateOrder | undefined) {
  const texts = [...new Set(column.map(cellText))];
  const columnOrder = stated ?? agreedWay(texts, text => DATE_ORDERS.filter(order => readAs(order, text)));

  function read(text: string): Reading {
    const orders = columnOrder ? [columnOrder] : DATE_ORDERS;
    const [value, other] = new Set(orders.flatMap(order => readAs(order, text) ?? []));
    if (value === undefined) return {code: 'not_a_date'};
    return other === undefined ? value : {code: 'two_dates', params: {value, other}};
  }
  const readings = new Map(texts.map(text => [text, read(text)]));
  return (cell: Cell): Reading => readings.get(cellText(cell)) ?? {code: 'not_a_date'};
}
