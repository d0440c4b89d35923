import {mergeEdit, type RouteName, routes, type SeenFields} from '@wdm/domain';
import {lockName} from '../db';
import {editedRecords, type EditRoute} from '../views/editedRecords';
import type {AnyHandler} from './serveRoute';

const isEdit = (name: RouteName): name is EditRoute => name in editedRecords;

/** Gives the handler of an edit only what its sender changed, so that no save undoes another. */
export function mergingEdits(name: RouteName, handler: AnyHandler): AnyHandler {
  if (!isEdit(name) || typeof handler !== 'function') return handler;
  return async (ctx, input) => {
    const {was, ...sent} = input.body as {was?: SeenFields};
    await lockName(ctx.db, `edit:${name}:${JSON.stringify(input.params)}`);
    const record = was && (await editedRecords[name](ctx, input as never));
    return handler(ctx, {...input, body: record ? mergeEdit(routes[name].body, record, {...sent, was}) : sent});
  };
}
