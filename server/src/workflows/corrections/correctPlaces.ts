import {max, min, SHORTFALL_REASONS} from '@wdm/domain';
import type {Context} from '../../context';
import type {OrderRow} from '../../modules/orders';
import {loadingTimes, recountTrips, reload} from '../../modules/stock';
import {changesQuantity, type WrongLine} from './correctLine';

function takeFromFollowUp({chain, line}: WrongLine, qty: bigint): bigint {
  const followUp = chain.openAfter(line);
  const taken = min(qty, followUp?.qtyLoaded ?? 0n);
  if (followUp?.qtyLoaded) followUp.qtyLoaded -= taken;
  return taken;
}

/** Puts a sale's goods where they would have been. */
export async function correctPlaces(ctx: Context, order: OrderRow, wrongLines: readonly WrongLine[]): Promise<void> {
  const miscounted = wrongLines.filter(changesQuantity);
  if (miscounted.length === 0) return;
  const loadedAt = await loadingTimes(ctx.db, order);
  const endedAt = order.deliveredAt ?? order.stoppedAt;
  if (endedAt === null) {
    return reload(
      ctx,
      miscounted.map(({line, truth}) => ({
        line,
        from: line.qtyLoaded ?? 0n,
        to: truth.qtyLoaded ?? 0n,
        at: loadedAt(line),
      })),
    );
  }

  const trips = miscounted.map(wrong => {
    const {line, chain, truth} = wrong;
    const reason = SHORTFALL_REASONS.find(code => code === chain.remaindersOf(line)[0]?.reason) ?? null;
    const trip = {line, reason, endedAt, carriedAt: loadedAt(line)};
    const booked = {loaded: line.qtyLoaded ?? 0n, delivered: line.qtyDelivered ?? 0n};
    const right = {loaded: truth.qtyLoaded ?? 0n, delivered: truth.qtyDelivered ?? 0n};
    const loaded = max(booked.loaded, right.loaded);
    return {
      largerLoad: {...trip, was: booked, ...booked, loaded},
      delivery: {
        ...trip,
        was: {...booked, loaded},
        ...right,
        loaded,
        carriedAt: endedAt,
        takeFromFollowUp: (qty: bigint) => takeFromFollowUp(wrong, qty),
      },
      smallerLoad: {...trip, was: {...right, loaded}, ...right},
    };
  });
  // A load that was counted too low explains a larger delivery, so it is put right first.
  for (const step of ['largerLoad', 'delivery', 'smallerLoad'] as const) {
    const recounts = trips.map(trip => trip[step]);
    await recountTrips(ctx, order, recounts);
  }
}
