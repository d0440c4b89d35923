import type {Change} from '@wdm/domain';
import {useStrings} from '../../i18n';
import {Text} from '../ui';
import {useFigureText} from './useFigureText';

/** Old and new, for a timeline. */
export function ChangeList({changes = []}: {changes?: readonly Change[]}) {
  const t = useStrings('corrections');
  const text = useFigureText();
  return changes.map(({name, unit, figure, from, to}, index) => (
    <Text key={index} size="small">
      {t('change', {name, figure: t(`figure.${figure}`), from: text(figure, from, unit), to: text(figure, to, unit)})}
    </Text>
  ));
}
