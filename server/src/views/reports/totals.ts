import {formatAmount, formatQty, type DayRange, type FlowFigures} from '@wdm/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Db} from '../../db';
import {dueOrders, movedGoods, returnedGoods, type Fact} from './facts';
import {ratio, type ReportContext} from './scope';

type GroupColumn = Exclude<keyof Fact, 'value'> | 'cause';

/** Adds up SQL expressions over the facts: one row for each value of `by`, or else one row with the key `''`. */
export async function addUp<Name extends string>(
  db: Db,
  facts: RawBuilder<Fact>,
  terms: Record<Name, RawBuilder<unknown>>,
  by?: GroupColumn,
): Promise<({key: string} & Record<Name, bigint>)[]> {
  const sums = Object.entries<RawBuilder<unknown>>(terms).map(
    ([name, term]) => sql`coalesce(sum(${term}), 0) as ${sql.id(name)}`,
  );
  const {rows} = await sql<{key: string} & Record<Name, bigint>>`
    select ${by ? sql.ref(by) : sql.lit('')} as key, ${sql.join(sums)}
    from (${facts}) as facts
    ${by ? sql`group by 1` : sql``}`.execute(db);
  return rows;
}

export const NO_FLOW = {
  inboundQty: 0n,
  inboundValue: 0n,
  outboundQty: 0n,
  outboundValue: 0n,
  returnValue: 0n,
  ordersDue: 0n,
  ordersOnTime: 0n,
  ordersOnTimeInFull: 0n,
  orderedValue: 0n,
  filledValue: 0n,
};

export type Flow = typeof NO_FLOW;

export interface FlowRequest {
  by?: 'partyId' | 'driverId' | 'productId';
  inbound: boolean;
  outbound: boolean;
  /** Whose promises are measured: ours to customers, or suppliers' to us. */
  due: 'sales' | 'purchase';
}

export async function measureFlow(
  ctx: ReportContext,
  range: DayRange,
  {by, inbound, outbound, due}: FlowRequest,
): Promise<Map<string, Flow>> {
  const flows = new Map<string, Flow>();
  async function include<Name extends keyof Flow>(facts: RawBuilder<Fact>, terms: Record<Name, RawBuilder<unknown>>) {
    for (const {key, ...sums} of await addUp(ctx.db, facts, terms, by)) {
      flows.set(key, {...(flows.get(key) ?? NO_FLOW), ...sums});
    }
  }
  if (inbound) await include(movedGoods('receipt', range), {inboundQty: sql`qty`, inboundValue: sql`value`});
  if (outbound) {
    await include(movedGoods('delivery', range), {outboundQty: sql`qty`, outboundValue: sql`value`});
    await include(returnedGoods(range), {returnValue: sql`value`});
  }
  await include(dueOrders(ctx, due, range, by === 'productId'), {
    ordersDue: sql`1`,
    ordersOnTime: sql`"onTime"`,
    ordersOnTimeInFull: sql`"onTime" * "inFull"`,
    orderedValue: sql`value`,
    filledValue: sql`"filledValue"`,
  });
  return flows;
}

export const toFlowFigures = (flow: Flow, currency: string): FlowFigures => ({
  inboundQty: formatQty(flow.inboundQty),
  inboundValue: formatAmount(flow.inboundValue, currency),
  outboundQty: formatQty(flow.outboundQty),
  outboundValue: formatAmount(flow.outboundValue, currency),
  returnValue: formatAmount(flow.returnValue, currency),
  returnRate: ratio(flow.returnValue, flow.outboundValue),
  ordersDue: Number(flow.ordersDue),
  ordersOnTime: Number(flow.ordersOnTime),
  ordersOnTimeInFull: Number(flow.ordersOnTimeInFull),
  orderedValue: formatAmount(flow.orderedValue, currency),
  filledValue: formatAmount(flow.filledValue, currency),
  onTimeRate: ratio(flow.ordersOnTime, flow.ordersDue),
  fillRate: ratio(flow.filledValue, flow.orderedValue),
  onTimeInFullRate: ratio(flow.ordersOnTimeInFull, flow.ordersDue),
});
