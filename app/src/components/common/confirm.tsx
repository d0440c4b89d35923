import {create} from 'zustand';
import {translate} from '../../i18n';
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
    title: translate('common', 'discard.title'),
    message: translate('common', 'discard.message'),
    confirmLabel: translate('common', 'discard.confirm'),
    cancelLabel: translate('common', 'discard.keep'),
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
      <Button variant="plain" label={asked.cancelLabel ?? translate('common', 'cancel')} onPress={decline} />
    </SheetFrame>
  );
}
