import type {Change, Corrections} from '@wdm/domain';
import {useStrings} from '../../i18n';
import {useFormat} from '../../store/settings';

export type Outcome = Corrections['returned' | 'vanItem']['outcome'];

export function useFigureText(): (figure: Change['figure'], value: string, unit: string) => string {
  const t = useStrings('corrections');
  const format = useFormat();
  return (figure, value, unit) => {
    if (figure === 'outcome') return t(`outcome.${value as Outcome}`);
    return figure === 'price' ? format.money(value) : format.qty(value, unit);
  };
}
