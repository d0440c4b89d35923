import {parseQty, type ProductionMaterial, type ProductionOrder} from '@wdm/domain';
import {Fragment} from 'react';
import {ChangeList} from '../../../components/correction/ChangeList';
import {Button, Column, ListRow, Remark, Row, Text, ValueRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {reasonText} from '../../../i18n/reasonText';
import {useAppNavigation} from '../../../navigation/routes';
import {useFormat} from '../../../store/settings';
import {Section} from '../../orders/detail/Section';
import {RunCard} from './RunCard';
import {RunCostSection} from './RunCostSection';

const EVENT_ICONS = {
  created: 'edit-note',
  edited: 'edit',
  started: 'play-arrow',
  finished: 'check-circle',
  corrected: 'history',
} as const;

export const isShort = (material: ProductionMaterial) => material.shortQty !== '0';

function MaterialRow({material}: {material: ProductionMaterial}) {
  const t = useStrings('production');
  const format = useFormat();
  const navigation = useAppNavigation();
  const {productId, name, unit, qty, usedQty, available, shortQty} = material;
  const inStock = parseQty(available) > 0n ? t('available', {qty: format.qty(available, unit)}) : t('noneAvailable');
  return (
    <Column gap="none">
      <ListRow
        title={name}
        subtitle={usedQty === null ? inStock : t('planned', {qty: format.qty(qty, unit)})}
        trailing={<Text weight="bold">{format.qty(usedQty ?? qty, unit)}</Text>}
        onPress={() => navigation.push('Product', {productId})}
      />
      {isShort(material) && (
        <Row wrap justify="space-between">
          <Remark icon="warning" tone="warning" text={t('short', {qty: format.qty(shortQty, unit)})} />
          <Button
            variant="plain"
            icon="add-shopping-cart"
            label={t('buy')}
            aria-label={t('buyProduct', {name})}
            onPress={() => navigation.navigate('OrderForm', {type: 'purchase', productId, qty: shortQty})}
          />
        </Row>
      )}
    </Column>
  );
}

export function RunDetails({order}: {order: ProductionOrder}) {
  const t = useStrings('production');
  const format = useFormat();
  return (
    <>
      <RunCard run={order} />
      {order.notes !== '' && (
        <Section title={t('notes')}>
          <Text>{order.notes}</Text>
        </Section>
      )}
      {order.materials.length > 0 && (
        <Section title={t(order.status === 'done' ? 'materialsUsed' : 'materials')}>
          <Column gap="none">
            {order.materials.map(material => (
              <MaterialRow key={material.productId} material={material} />
            ))}
          </Column>
        </Section>
      )}
      <RunCostSection order={order} />
      <Section title={t('history')}>
        <ValueRow label={t('dueDate')} value={format.date(order.dueDate)} />
        <Column gap="none">
          {order.events.map(({id, kind, userName, at, reason, changes}) => (
            <Fragment key={id}>
              <ListRow
                icon={EVENT_ICONS[kind]}
                title={t(`event.${kind}`)}
                subtitle={`${format.dateTime(at)} · ${userName}`}
              />
              <ChangeList changes={changes} />
              {reason ? <Text size="small">{reasonText(reason)}</Text> : null}
            </Fragment>
          ))}
        </Column>
      </Section>
    </>
  );
}
