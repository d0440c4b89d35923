import {dayIn, stageOf, type Day, type Order} from '@wdm/domain';

const SECTIONS = ['overdue', 'today', 'upcoming', 'done'] as const;
export type Section = (typeof SECTIONS)[number];

export type DayRow = {id: string; section: Section; count: number} | {id: string; order: Order};

/** Delivered orders stay in sight for the day, and for as long as they have not reached the server. */
export function daySections(orders: Order[], unsentOrderIds: Set<string>, today: Day, timeZone: string): DayRow[] {
  const open = orders.filter(order => stageOf(order) === 'on_the_road');
  const lateParties = new Set(open.filter(order => order.dueDate < today).map(order => order.partyId));

  function sectionOf(order: Order): Section | null {
    if (order.deliveredAt) {
      return unsentOrderIds.has(order.id) || dayIn(new Date(order.deliveredAt), timeZone) === today ? 'done' : null;
    }
    if (stageOf(order) === null) return null;
    if (order.dueDate > today) return 'upcoming';
    // One stop for each customer: today's order rides with their overdue one.
    return lateParties.has(order.partyId) ? 'overdue' : 'today';
  }

  const byCustomer = (a: Order, b: Order) =>
    a.partyName.localeCompare(b.partyName) || a.partyId.localeCompare(b.partyId) || a.id.localeCompare(b.id);
  const sorting: Record<Section, (a: Order, b: Order) => number> = {
    overdue: byCustomer,
    today: byCustomer,
    upcoming: (a, b) => a.dueDate.localeCompare(b.dueDate) || byCustomer(a, b),
    done: (a, b) => Date.parse(b.deliveredAt ?? '') - Date.parse(a.deliveredAt ?? ''),
  };

  return SECTIONS.flatMap((section): DayRow[] => {
    const members = orders.filter(order => sectionOf(order) === section).sort(sorting[section]);
    if (members.length === 0) return [];
    return [{id: section, section, count: members.length}, ...members.map(order => ({id: order.id, order}))];
  });
}
