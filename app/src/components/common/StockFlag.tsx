import {useStrings} from '../../i18n';
import {useColors} from '../../theme';
import {Pill} from '../ui';

export function StockFlag({negative}: {negative: boolean}) {
  const t = useStrings('stockReport');
  const colors = useColors();
  if (negative) return <Pill icon="error" color={colors.dangerFill} label={t('negative')} />;
  return <Pill icon="warning" color={colors.warningFill} label={t('low')} />;
}
