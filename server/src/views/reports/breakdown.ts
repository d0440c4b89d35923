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

/** Whoever or whatever had anything happen in the range, the highest value first. */
export async function breakDown(ctx: ReportContext, range: DayRange, by: Breakdown): Promise<BreakdownRow[]> {
  const flows = await measureFlow(ctx, range, FLOWS[by]);
  const names = new Map<string, Named>();
  await inBatches([...flows.keys()], async ids => {
    for (const named of await readNames(ctx.db, by, ids)) names.set(named.id, named);
  });
  return [...flows]
    .sort(
      ([idA, a], [idB, b]) =>
        Number(b.outboundValue - a.outboundValue) || Number(b.inboundValue - a.inboundValue) || (idA < idB ? -1 : 1),
    )
    .map(([id, flow]) => ({
      id,
      name: names.get(id)?.name ?? '',
      unit: names.get(id)?.unit ?? null,
      ...toFlowFigures(flow, ctx.currency),
    }));
}
