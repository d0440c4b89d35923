import type {Breakdown, BreakdownRow, DayRange} from '@wdm/domain';
import {inBatches, type Db} from '../../db';
import type {ReportContext} from './scope';
import {measureFlow, toFlowFigures, type FlowRequest} from './totals';

const FLOWS: Record<Breakdown, FlowRequest> = {
  driver: {by: 'driverId', inbound: false, outbound: true, due: 'sales'},
  customer: {by: 'partyId', inbound: false, outbound: true, due: 'sales'},
  supplier: {by: 'partyId', inbound: true, outbound: false, due: 'purchase'},
  product: {by: 'productId', inbound: true, outbound: true, due: 'sales'},
};

type Named = {id: string; name: string; unit?: string};

function readNames(db: Db, by: Breakdown, ids: string[]): Promise<Named[]> {
  if (by === 'driver')
    return db.selectFrom('users').select(['id', 'displayName as name']).where('id', 'in', ids).execute();
  if (by === 'product')
    return db.selectFrom('products').select(['id', 'name', 'unit']).where('id', 'in', ids).execute();
  return db.selectFrom('parties').select(['id', 'name']).where('id', 'in', ids).execute();
}

export async function namesOf(db: Db, by: Breakdown, ids: readonly string[]) {
  const names = new Map<string, Named>();
  await inBatches(ids, async batch => {
    for (const named of await readNames(db, by, batch)) names.set(named.id, named);
  });
  return (id: string) => ({name: names.get(id)?.name ?? '', unit: names.get(id)?.unit ?? null});
}

/** Whoever or whatever had anything happen in the range, the highest value first. */
export async function breakDown(ctx: ReportContext, range: DayRange, by: Breakdown): Promise<BreakdownRow[]> {
  const flows = await measureFlow(ctx, range, FLOWS[by]);
  const nameOf = await namesOf(ctx.db, by, [...flows.keys()]);
  return [...flows]
    .sort(
      ([idA, a], [idB, b]) =>
        Number(b.outboundValue - a.outboundValue) || Number(b.inboundValue - a.inboundValue) || (idA < idB ? -1 : 1),
    )
    .map(([id, flow]) => ({
      id,
      ...nameOf(id),
      ...toFlowFigures(flow, ctx.currency),
    }));
}
