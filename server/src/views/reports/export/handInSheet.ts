import {addDays, dayIn, type DayRange, formatAmount, startOfDayIn} from '@wdm/domain';
import {readSettings} from '../../../modules/settings';
import type {ReportContext} from '../scope';
import {money, type Sheet, sheetOf} from './sheet';

/** Each count of a driver's cash. Its difference is in no customer's account, and is below 0 where cash was missing. */
export async function handInSheet(ctx: ReportContext, {from, to}: DayRange): Promise<Sheet> {
  const {timeZone} = await readSettings(ctx.db);
  const handIns = await ctx.db
    .selectFrom('hand_ins')
    .leftJoin('users as driver', 'driver.id', 'driverId')
    .leftJoin('users as counter', 'counter.id', 'hand_ins.createdBy')
    .select(['at', 'amount', 'difference', 'driver.displayName as driver', 'counter.displayName as countedBy'])
    // Their index begins with the driver.
    .where('driverId', 'in', ctx.db.selectFrom('users').select('id'))
    .where('at', '>=', startOfDayIn(from, timeZone).toISOString())
    .where('at', '<', startOfDayIn(addDays(to, 1), timeZone).toISOString())
    .orderBy('at')
    .orderBy('hand_ins.id')
    .execute();
  const cell = (amount: bigint) => money(ctx, formatAmount(amount, ctx.currency));
  return sheetOf(ctx, 'handIns', handIns, {
    day: row => dayIn(new Date(row.at), timeZone),
    driver: row => row.driver,
    expected: row => cell(row.amount - row.difference),
    counted: row => cell(row.amount),
    difference: row => cell(row.difference),
    countedBy: row => row.countedBy,
  });
}
