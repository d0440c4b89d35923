import type {Stocktake} from '@wdm/domain';
import {useState} from 'react';
import {PagedList, Screen} from '../../../components/common';
import {Card, Pill, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {usePagedQuery} from '../../../services/queries';
import {useFormat} from '../../../store/settings';
import {statusColors} from '../../../theme';
import {StartSheet} from '../components/StartSheet';
import {scopeText} from '../scopeText';

export function StocktakesScreen() {
  const t = useStrings('stocktakes');
  const [starting, setStarting] = useState(false);
  return (
    <Screen title={t('list')} addAction={{label: t('new'), onPress: () => setStarting(true)}}>
      <PagedList
        source={usePagedQuery('listStocktakes', {})}
        renderItem={stocktake => <StocktakeCard stocktake={stocktake} />}
        empty={{icon: 'fact-check', title: t('none'), hint: t('noneHint')}}
      />
      {starting && <StartSheet onClose={() => setStarting(false)} />}
    </Screen>
  );
}

function StocktakeCard({stocktake}: {stocktake: Stocktake}) {
  const t = useStrings('stocktakes');
  const format = useFormat();
  const navigation = useAppNavigation();
  const {id, postedAt, postedByName, startedAt, startedByName, countedCount} = stocktake;
  const facts = [
    format.dateTime(postedAt ?? startedAt),
    postedByName ?? startedByName,
    t('countedProducts', {count: countedCount}),
  ];
  return (
    <Card onPress={() => navigation.navigate(postedAt ? 'StocktakeReview' : 'Stocktake', {stocktakeId: id})}>
      <Row>
        <Text grow size="title" weight="bold">
          {scopeText(stocktake, t)}
        </Text>
        {postedAt ? (
          <Pill icon="check-circle" label={t('posted')} color={statusColors.delivered} />
        ) : (
          <Pill icon="timelapse" label={t('counting')} color={statusColors.placed} />
        )}
      </Row>
      <Text size="small" tone="muted">
        {facts.join(' · ')}
      </Text>
    </Card>
  );
}
