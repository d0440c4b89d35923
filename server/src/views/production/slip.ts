import type {ProductionOrder} from '@wdm/domain';
import type {Context} from '../../context';
import type {FileResponse} from '../../fileResponse';
import {paperFormats, print} from '../../modules/documents';
import {wordsIn} from '@wdm/domain/serverWords';

const TO_FILL_IN = '__________';

/** Until the run is finished, the slip leaves room to write in what was made and used. */
export function printProductionSlip(ctx: Context, order: ProductionOrder): Promise<FileResponse> {
  const {settings, user} = ctx;
  const t = wordsIn(user.locale, 'papers');
  const format = paperFormats(user.locale, settings);
  const amount = (qty: string | null) => (qty === null ? TO_FILL_IN : format.qty(qty));
  const materials = {
    heading: t('materials'),
    columns: [
      {title: t('sku'), width: 90},
      {title: t('product')},
      {title: t('unit'), width: 60},
      {title: t('planned'), width: 80, numeric: true},
      {title: t('used'), width: 80, numeric: true},
    ],
    rows: order.materials.map(({sku, name, unit, qty, usedQty}) => [sku, name, unit, amount(qty), amount(usedQty)]),
  };
  const paper = {
    business: settings,
    title: t('production_slip'),
    number: order.code,
    subject: {label: t('product'), name: order.name, details: order.sku},
    facts: [
      {label: t('planned'), value: `${amount(order.plannedQty)} ${order.unit}`},
      {label: t('made'), value: `${amount(order.producedQty)} ${order.unit}`},
      {label: t('dueDate'), value: format.day(order.dueDate)},
      {label: t('manager'), value: order.managerName},
    ],
    tables: materials.rows.length > 0 ? [materials] : [],
    notes: [{label: t('note'), value: order.notes}],
    signature: {caption: order.managerName},
  };
  return print(ctx, `production-${order.code}.pdf`, {kind: 'papers', papers: [paper]});
}
