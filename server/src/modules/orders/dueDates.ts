import {type Day, defaultDueDate, DomainError, weekdayOf} from '@wdm/domain';
import type {Context} from '../../context';
import type {OrderRow} from './tables';

/** A manager may promise any day from today on. A customer is held to the delivery days and the cut-off. */
export function dueDateProblem(ctx: Context, dueDate: Day): DomainError | null {
  if (dueDate < ctx.today) return new DomainError('date_in_past');
  if (ctx.user.role === 'manager') return null;
  const earliest = defaultDueDate(ctx.now, ctx.settings);
  if (dueDate < earliest) return new DomainError('date_too_soon', {earliest});
  return ctx.settings.deliveryDays.includes(weekdayOf(dueDate)) ? null : new DomainError('not_a_delivery_day');
}

/** The day that a draft would be due on if it were placed now. */
export const dueDateOfDraft = (ctx: Context, {promisedDate: wished}: Pick<OrderRow, 'promisedDate'>): Day =>
  wished !== null && dueDateProblem(ctx, wished) === null ? wished : defaultDueDate(ctx.now, ctx.settings);
