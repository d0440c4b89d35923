import {Card, Column, Icon, ListRow, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {showDrawerScreen} from '../../../navigation/routes';
import {useApiQuery} from '../../../services/queries';
import {useSettings} from '../../../store/settings';

/** What a new business does before its first order. Nothing, once all of it is done. */
export function SetUpSteps() {
  const t = useStrings('settings');
  const {name} = useSettings();
  const products = useApiQuery('listProducts', {query: {limit: 1}}).data?.items;
  const customers = useApiQuery('listParties', {query: {kind: 'customer', limit: 1}}).data?.items;
  if (!products || !customers) return null;
  const steps = [
    {screen: 'Settings', done: name !== ''},
    {screen: 'Products', done: products.length > 0},
    {screen: 'Customers', done: customers.length > 0},
  ] as const;
  if (steps.every(step => step.done)) return null;
  return (
    <Card>
      <Text weight="bold">{t('setUp.title')}</Text>
      <Column gap="none">
        {steps.map(({screen, done}) => (
          <ListRow
            key={screen}
            icon={done ? 'check-circle' : 'radio-button-unchecked'}
            tone={done ? 'success' : undefined}
            title={t(`setUp.${screen}`)}
            subtitle={t(done ? 'setUp.done' : `setUp.${screen}Hint`)}
            trailing={<Icon name="chevron-right" tone="muted" />}
            onPress={() => showDrawerScreen(screen)}
          />
        ))}
      </Column>
    </Card>
  );
}
