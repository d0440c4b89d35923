import type {KeyboardEvent} from 'react';
import type {KeyActions} from './keys';

export const onKeys = (actions: KeyActions, options?: {within: boolean}): object => ({
  onKeyDown(event: KeyboardEvent) {
    const {key, target, currentTarget: view} = event;
    // React also passes on the keys of a sheet that was opened from inside the view.
    const isOwn = options?.within ? view.contains(target as Node) : target === view;
    if (!isOwn || !actions[key] || event.altKey || event.ctrlKey || event.metaKey) return;
    event.preventDefault();
    actions[key](event);
  },
});
