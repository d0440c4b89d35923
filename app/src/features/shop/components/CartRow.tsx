import {Stepper} from '../../../components/form';
import {Card, Column, IconButton, Remark, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {setCartQty} from '../../../store/cart';
import {useFormat} from '../../../store/settings';
import type {PricedLine} from '../usePricedCart';

export function CartRow({line}: {line: PricedLine}) {
  const t = useStrings('shop');
  const {money} = useFormat();
  const {name, unit} = line;
  return (
    <Card>
      <Row>
        <Column grow gap="none">
          <Text weight="medium">{name}</Text>
          <Text size="small" tone="muted">
            {t('perUnit', {price: money(line.priceNow), unit})}
          </Text>
        </Column>
        <IconButton
          icon="delete-outline"
          tone="muted"
          label={t('remove', {name})}
          onPress={() => setCartQty(line, '0')}
        />
      </Row>
      {line.priceChanged && <Remark icon="sell" tone="warning" text={t('priceChanged', {price: money(line.price)})} />}
      {line.mayFollowLater && <Remark icon="update" tone="muted" text={t('mayFollowLater')} />}
      {line.unitBefore && (
        <Remark icon="straighten" tone="warning" text={t('unitChanged', {unit, before: line.unitBefore})} />
      )}
      {line.available ? (
        <Row wrap justify="space-between">
          <Text weight="bold">{money(line.amount)}</Text>
          <Stepper name={name} wholeUnits={line.wholeUnits} value={line.qty} onChange={qty => setCartQty(line, qty)} />
        </Row>
      ) : (
        <Remark icon="block" tone="danger" text={t('unavailable')} />
      )}
    </Card>
  );
}
