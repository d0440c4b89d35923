import type {KeyboardEvent, SyntheticEvent} from 'react';
import type {KeyActions} from './keys';

export const isFromInside = ({currentTarget, target}: SyntheticEvent): boolean =>
  currentTarget?.contains(target as Node) ?? true;

export const onKeys = (actions: KeyActions, options?: {within: boolean}): object => ({
  onKeyDown(event: KeyboardEvent) {
    const {key, target, currentTarget: view} = event;
    const isOwn = options?.within ? isFromInside(event) : target === view;
    if (!isOwn || !actions[key] || event.altKey || event.ctrlKey || event.metaKey) return;
    event.preventDefault();
    actions[key](event);
  },
});
