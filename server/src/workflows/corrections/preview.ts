import type {CorrectionEffect, CorrectionTrial} from '@wdm/domain';
import {sql} from 'kysely';
import type {Context} from '../../context';
import {reachOf, standingWithin} from '../../views/correctionReach';
import {correctOrder} from './correctOrder';
import {correctReturned} from './correctReturned';
import {correctRun} from './correctRun';
import {correctVanItem} from './correctVanItem';

function apply(ctx: Context, trial: CorrectionTrial): Promise<unknown> {
  switch (trial.subject) {
    case 'order':
      return correctOrder(ctx, trial.id, trial.correction);
    case 'returned':
      return correctReturned(ctx, trial.id, trial.correction);
    case 'vanItem':
      return correctVanItem(ctx, trial.id, trial.correction);
    case 'run':
      return correctRun(ctx, trial.id, trial.correction);
  }
}

/** Runs the correction itself and undoes it, so that a preview cannot differ from what saving does. */
export async function previewCorrection(ctx: Context, trial: CorrectionTrial): Promise<CorrectionEffect> {
  const reach = await reachOf(ctx.db, trial);
  const before = await standingWithin(ctx, reach);
  await sql`savepoint preview`.execute(ctx.db);
  await apply({...ctx, emit() {}}, trial);
  const after = await standingWithin(ctx, reach);
  await sql`rollback to preview`.execute(ctx.db);

  return {
    products: before.products.map(({productId, name, unit}, index) => {
      const [from, to] = [before.products[index]!, after.products[index]!];
      const shiftOf = (figure: 'onHand' | 'onShelf' | 'remainder') => ({from: from[figure], to: to[figure]});
      return {
        productId,
        name,
        unit,
        onHand: shiftOf('onHand'),
        onShelf: shiftOf('onShelf'),
        remainder: shiftOf('remainder'),
      };
    }),
    debt: before.debt === null || after.debt === null ? null : {from: before.debt, to: after.debt},
  };
}
