import {create} from 'zustand';
import {common} from '../../i18n/common';
import {Button, Text} from '../ui';
import {SheetFrame} from './SheetFrame';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

const useQuestion = create<{asked?: Question & {resolve: (confirmed: boolean) => void}}>(() => ({}));

export function answerQuestion(confirmed: boolean) {
  useQuestion.getState().asked?.resolve(confirmed);
  useQuestion.setState({asked: undefined});
}

export function confirm(question: Question): Promise<boolean> {
  answerQuestion(false);
  return new Promise(resolve => useQuestion.setState({asked: {...question, resolve}}));
}

export const confirmDiscard = () =>
  confirm({
    title: common.t('discard.title'),
    message: common.t('discard.message'),
    confirmLabel: common.t('discard.confirm'),
    cancelLabel: common.t('discard.keep'),
    danger: true,
  });

export function ConfirmHost() {
  const asked = useQuestion(state => state.asked);
  if (!asked) return null;
  const decline = () => answerQuestion(false);
  return (
    <SheetFrame title={asked.title} onClose={decline}>
      {asked.message ? <Text tone="muted">{asked.message}</Text> : null}
      <Button
        large
        variant={asked.danger ? 'danger' : 'primary'}
        label={asked.confirmLabel}
        onPress={() => answerQuestion(true)}
      />
      <Button variant="plain" label={asked.cancelLabel ?? common.t('cancel')} onPress={decline} />
    </SheetFrame>
  );
}
