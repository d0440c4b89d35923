import {gravestFlag, parseQty, type Product, type StockFlag as Flag} from '@wdm/domain';
import {useStrings} from '../../i18n';
import {useColors} from '../../theme';
import {Pill} from '../ui';

export function flagOf({stockOnHand, lowStockLevel, oversold}: Product): Flag | undefined {
  const [onHand, level] = [parseQty(stockOnHand), parseQty(lowStockLevel)];
  return gravestFlag({low: level > 0n && onHand <= level, oversold, negative: onHand < 0n});
}

export function StockFlag({flag}: {flag: Flag | undefined}) {
  const t = useStrings('stockReport');
  const colors = useColors();
  if (flag === 'low') return <Pill icon="warning" color={colors.warningFill} label={t(flag)} />;
  return flag ? <Pill icon="error" color={colors.dangerFill} label={t(flag)} /> : null;
}
