import {formatQty, parseQty, sum, type Outstanding} from '@wdm/domain';
import {Fragment} from 'react';
import {Button, Card, Column, Divider, IconButton, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {useFormat} from '../../../store/settings';
import {followUpOf, isLacking} from '../followUp';
import type {Group} from '../groupBy';
import type {RowActions} from './OrderGroup';
import {OutstandingRow} from './OutstandingRow';

/** Everyone who waits for one product, or owes it. */
export function ProductRemainders({rows, onResolve, onSheet}: RowActions & {rows: Group<Outstanding>['items']}) {
  const t = useStrings('outstanding');
  const ts = useStrings('shortages');
  const format = useFormat();
  const navigation = useAppNavigation();
  const [{productId, name, unit}] = rows;
  const owed = rows.filter(row => row.partyKind === 'customer');
  const total = (figure: 'qty' | 'share') => formatQty(sum(owed.map(row => parseQty(row[figure] ?? '0'))));

  function menuButton(row: Outstanding) {
    const followUp = followUpOf(row);
    if (!followUp) return null;
    const resolve = {label: t(`close.open.${row.partyKind}`), icon: 'block', onPress: () => onResolve(row)} as const;
    const open = () => onSheet({kind: 'more', followUp, lacking: [row].filter(isLacking), resolve});
    return <IconButton icon="more-vert" label={t('more', {code: followUp.code})} onPress={open} />;
  }

  return (
    <Card testID={`outstanding-${name}`}>
      <Row>
        <Column grow gap="none">
          <Text role="heading" aria-level={2} weight="bold">
            {name}
          </Text>
          {owed.length > 0 && (
            <Text size="small" tone="muted">
              {t('owed', {qty: format.qty(total('qty'), unit), share: format.qty(total('share'))})}
            </Text>
          )}
        </Column>
        {owed.some(isLacking) && (
          <Button
            variant="outline"
            label={ts('share')}
            aria-label={t('share', {name})}
            onPress={() => navigation.navigate('Shortage', {productId})}
          />
        )}
      </Row>
      {rows.map(row => (
        <Fragment key={row.id}>
          <Divider />
          <OutstandingRow row={row} title={row.partyName} showsDue trailing={menuButton(row)} />
        </Fragment>
      ))}
    </Card>
  );
}
