import {translate} from '../../i18n';
import {useDoubts} from '../../store/doubts';
import {Button, Text} from '../ui';
import {ask} from './question';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export async function confirm({title, message, confirmLabel, cancelLabel, danger}: Question): Promise<boolean> {
  const confirmed = await ask<boolean>(title, answer => (
    <>
      {message ? <Text tone="muted">{message}</Text> : null}
      <Button large variant={danger ? 'danger' : 'primary'} label={confirmLabel} onPress={() => answer(true)} />
      <Button variant="plain" label={cancelLabel ?? translate('common', 'cancel')} onPress={answer} />
    </>
  ));
  return confirmed ?? false;
}

export const confirmDiscard = () =>
  confirm({
    title: translate('common', 'discard.title'),
    message:
      useDoubts.getState().attempts.length > 0
        ? translate('forms', 'lost.leaving')
        : translate('common', 'discard.message'),
    confirmLabel: translate('common', 'discard.confirm'),
    cancelLabel: translate('common', 'discard.keep'),
    danger: true,
  });
