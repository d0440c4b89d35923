import type {PriceListItem} from '@wdm/domain';
import {PagedList, Screen} from '../../../components/common';
import {SearchField} from '../../../components/form';
import {Card, Column, Remark, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {usePagedQuery} from '../../../services/queries';
import {useFormat} from '../../../store/settings';
import {useSearch} from '../../records/useSearch';

export function PriceListScreen() {
  const t = useStrings('priceList');
  const navigation = useAppNavigation();
  const search = useSearch();
  const prices = usePagedQuery('listPriceList', {query: {q: search.q}}, {keepPrevious: true});
  return (
    <Screen title={t('title')} addAction={{label: t('add'), onPress: () => navigation.navigate('PriceForm', {})}}>
      <SearchField {...search.field} />
      <PagedList
        source={prices}
        renderItem={item => <PriceCard item={item} />}
        empty={search.noMatches ?? {icon: 'sell', title: t('none'), hint: t('noneHint')}}
      />
    </Screen>
  );
}

const STATE_LOOKS = {
  upcoming: {icon: 'schedule', tone: 'warning'},
  current: {icon: 'check-circle', tone: 'success'},
  replaced: {icon: 'history', tone: 'muted'},
} as const;

function PriceCard({item}: {item: PriceListItem}) {
  const t = useStrings('priceList');
  const format = useFormat();
  const navigation = useAppNavigation();
  const tone = item.state === 'replaced' ? 'muted' : 'text';
  return (
    <Card onPress={() => navigation.navigate('PriceForm', {priceId: item.id})}>
      <Row gap="md" align="flex-start">
        <Column grow gap="xs">
          <Text weight="medium" tone={tone}>
            {item.name}
          </Text>
          <Remark
            {...STATE_LOOKS[item.state]}
            text={t(`state.${item.state}`, {day: format.date(item.effectiveFrom)})}
          />
        </Column>
        <Column gap="xs" align="flex-end">
          <Text weight="bold" tone={tone}>
            {format.money(item.unitPrice)}
          </Text>
          <Text size="small" tone="muted">
            {t('per', {unit: item.unit})}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
