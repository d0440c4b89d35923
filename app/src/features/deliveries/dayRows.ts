import type {BroughtBack, Day, Delivery} from '@wdm/domain';
import type {Stop, WorkingDay} from './stops';

export type DayRow = {id: string} & (
  | {type: 'head'; day: WorkingDay; lastDrop: Stop | undefined}
  | {type: 'heading'; title: {day: Day} | 'bringBack' | 'done'; count: number}
  | {type: 'stop'; stop: Stop}
  | {type: 'goods'; order: Delivery; goods: BroughtBack}
);

const stopRows = (stops: Stop[]) => stops.map((stop): DayRow => ({id: stop.id, type: 'stop', stop}));

const section = (title: (DayRow & {type: 'heading'})['title'], rows: DayRow[]): DayRow[] =>
  rows.length > 0 ? [{id: JSON.stringify(title), type: 'heading', title, count: rows.length}, ...rows] : [];

/** The head holds the last drop and the next stop. */
export function dayRows(day: WorkingDay, lastSignedOrderId: string | undefined): DayRow[] {
  const {ahead, later, done, stopped, bringBack} = day;
  if (ahead.length + later.length + done.length + bringBack.length === 0) return [];
  const lastDrop = done.find(stop => stop.orders.some(({id}) => id === lastSignedOrderId));
  const goodsRows = bringBack.flatMap(({order, goods}) =>
    goods.map((each, index): DayRow => ({id: `${order.id}.${index}`, type: 'goods', order, goods: each})),
  );
  const laterDays = [...new Set(later.map(stop => stop.day))];
  return [
    {id: 'head', type: 'head', day, lastDrop},
    ...stopRows([...stopped, ...ahead.slice(1)]),
    ...section('bringBack', goodsRows),
    ...laterDays.flatMap(due => section({day: due}, stopRows(later.filter(stop => stop.day === due)))),
    ...section('done', stopRows(done.filter(stop => stop !== lastDrop))),
  ];
}
