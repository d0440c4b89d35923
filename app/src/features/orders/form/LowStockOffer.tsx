import type {StockProposal} from '@wdm/domain';
import {StyleSheet} from 'react-native';
import {Card, Column, Icon, ListRow, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useApiQuery} from '../../../services/queries';
import {space} from '../../../theme';
import {lineOf} from './formValues';
import {proposedLine} from './loadValues';
import type {OrderFormState} from './useOrderForm';

const NAMES_SHOWN = 3;

/** Before a supplier is chosen, each low product is offered from whoever is cheapest. */
export function LowStockOffer({state: {form}}: {state: OrderFormState}) {
  const t = useStrings('orderForm');
  const {partyId, lines} = form.values;
  const proposals = useApiQuery('listStockProposals', {query: {supplierId: partyId || undefined, limit: 200}});
  const offers = new Map<string, {name: string; items: StockProposal[]}>();
  for (const proposal of proposals.data?.items ?? []) {
    const {supplier, productId} = proposal;
    if (!supplier || lineOf(lines, productId)) continue;
    offers.set(supplier.id, {name: supplier.name, items: [...(offers.get(supplier.id)?.items ?? []), proposal]});
  }
  if (offers.size === 0 || (!partyId && lines.length > 0)) return null;

  return (
    <Card style={styles.card}>
      <Text weight="bold">{t('lowStock')}</Text>
      <Column gap="none">
        {[...offers].map(([id, {name, items}]) => (
          <ListRow
            key={id}
            title={t('lowStockOffer', {count: items.length, name})}
            subtitle={
              items
                .slice(0, NAMES_SHOWN)
                .map(item => item.name)
                .join(', ') + (items.length > NAMES_SHOWN ? '…' : '')
            }
            trailing={<Icon name="add-circle-outline" tone="actionText" />}
            onPress={() =>
              form.setValues({
                ...form.values,
                partyId: id,
                partyName: name,
                lines: [...lines, ...items.map(proposedLine)],
              })
            }
          />
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginHorizontal: space.lg, marginBottom: space.lg},
});
