import type {ProductionOrder} from '@wdm/domain';
import {Divider, Remark, Text, ValueRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {Section} from '../../orders/detail/Section';

export function RunCostSection({order: {cost, materials, status, unit}}: {order: ProductionOrder}) {
  const t = useStrings('costs');
  const format = useFormat();
  if (!cost) return null;

  const names = new Map(materials.map(({productId, name}) => [productId, name]));
  const losesMoney = cost.unit !== null && cost.unit.marginRate < 0;
  return (
    <Section title={t(status === 'done' ? 'run.made' : 'run.planned')}>
      {cost.unit && (
        <>
          <ValueRow strong label={t('run.perUnit', {unit})} value={format.unitCost(cost.unit.cost)} />
          <ValueRow label={t('run.salePrice')} value={format.money(cost.salePrice)} />
          <ValueRow
            label={t('margin')}
            value={`${format.unitCost(cost.unit.margin)} · ${format.percent(cost.unit.marginRate)}`}
            tone={losesMoney ? 'danger' : undefined}
          />
          {losesMoney && <Remark icon="error" tone="danger" text={t('run.aboveSalePrice')} />}
          <Divider />
        </>
      )}
      {cost.materials.map(material => (
        <ValueRow
          key={material.productId}
          label={names.get(material.productId) ?? ''}
          value={material.cost === null ? t('unknown') : format.money(material.cost)}
        />
      ))}
      {cost.total === null ? (
        <Remark icon="warning" tone="warning" text={t('run.unknownMaterials')} />
      ) : (
        cost.materials.length > 1 && <ValueRow label={t('run.materials')} value={format.money(cost.total)} />
      )}
      <Text size="caption" tone="muted">
        {t(status === 'done' ? 'run.asUsed' : 'run.atTodaysCosts')}
      </Text>
    </Section>
  );
}
