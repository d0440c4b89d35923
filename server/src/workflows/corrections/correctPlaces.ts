import {max, min, SHORTFALL_REASONS} from '@wdm/domain';
import type {Context} from '../../context';
import type {OrderRow} from '../../modules/orders';
import {loadingTimes, recountTrips, reload} from '../../modules/stock';
import {changesQuantity, type WrongLine} from './correctLine';

const asBooked = ({line}: WrongLine) => ({loaded: line.qtyLoaded ?? 0n, delivered: line.qtyDelivered ?? 0n});
const asItWas = ({truth}: WrongLine) => ({loaded: truth.qtyLoaded ?? 0n, delivered: truth.qtyDelivered ?? 0n});
const withLargerLoad = (figuresOf: typeof asBooked) => (wrong: WrongLine) => ({
  loaded: max(asBooked(wrong).loaded, asItWas(wrong).loaded),
  delivered: figuresOf(wrong).delivered,
});

/** A load that was counted too low explains a larger delivery, so it is put right first. */
const STEPS = [
  {from: asBooked, to: withLargerLoad(asBooked)},
  {from: withLargerLoad(asBooked), to: withLargerLoad(asItWas)},
  {from: withLargerLoad(asItWas), to: asItWas},
];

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

  for (const step of STEPS) {
    const recounts = miscounted.flatMap(wrong => {
      const {line, chain} = wrong;
      const [was, now] = [step.from(wrong), step.to(wrong)];
      if (was.loaded === now.loaded && was.delivered === now.delivered) return [];
      const reason = SHORTFALL_REASONS.find(code => code === chain.remaindersOf(line)[0]?.reason) ?? null;
      const trip = {line, was, now, endedAt, reason};
      if (was.delivered === now.delivered) return {carriedAt: loadedAt(line), ...trip};
      return {carriedAt: endedAt, takeFromFollowUp: (qty: bigint) => takeFromFollowUp(wrong, qty), ...trip};
    });
    await recountTrips(ctx, order, recounts);
  }
}
