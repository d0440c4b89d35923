import {abs, formatAmount, parseAmount} from '@wdm/domain';
import {Remark} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat, useSettings} from '../../../store/settings';
import {priceLines} from './formValues';
import type {OrderFormState} from './useOrderForm';
import {priceOrder} from '../priceOrder';

const MOST_NAMED = 3;

/** So that the customer does not order again what is already on its way. */
export function OpenRemainders({state: {guide}}: {state: OrderFormState}) {
  const t = useStrings('orderForm');
  const tc = useStrings('common');
  const format = useFormat();
  const remainders = guide?.remainders ?? [];
  if (remainders.length === 0) return null;
  const named = remainders
    .slice(0, MOST_NAMED)
    .map(({qty, unit, name, dueDate}) => `${format.qty(qty, unit)} ${name} (${format.relativeDay(dueDate)})`);
  const more = remainders.length - named.length;
  const goods = [...named, ...(more > 0 ? [tc('moreLines', {count: more})] : [])].join(', ');
  return <Remark icon="update" tone="warning" text={t('stillToCome', {goods})} />;
}

export function CreditLeft({state: {guide, form, order, amending}}: {state: OrderFormState}) {
  const t = useStrings('orderForm');
  const format = useFormat();
  const {currency} = useSettings();
  if (!guide?.credit) return null;
  const counted = amending && order ? priceOrder(order, 'qtyOrdered', currency).total : 0n;
  const left = parseAmount(guide.credit.left, currency) + counted - priceLines(form.values.lines, currency).total;
  const figures = {amount: format.money(formatAmount(abs(left), currency)), limit: format.money(guide.credit.limit)};
  if (left < 0n) return <Remark icon="credit-card-off" tone="danger" text={t('overCredit', figures)} />;
  return <Remark icon="credit-score" tone="muted" text={t('creditLeft', figures)} />;
}
