import {STOCKTAKE_FINDINGS, type StocktakeFinding, type StocktakeReview} from '@wdm/domain';
import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {Loaded, LoadingState, PagedList, Screen} from '../../../components/common';
import {Banner, Chips, Column, FigureCard, Remark, Row} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation, useParams} from '../../../navigation/routes';
import {useApiQuery, usePagedQuery} from '../../../services/queries';
import {refreshQueries} from '../../../services/queryClient';
import {useFormat} from '../../../store/settings';
import {space} from '../../../theme';
import {FindingRow} from '../components/FindingRow';
import {LateCounts} from '../components/LateCounts';
import {ReviewActions} from '../components/ReviewActions';
import {ReviewMenu} from '../components/ReviewMenu';
import {scopeText} from '../scopeText';
import {useSharedCounts, type SharedCounts} from '../useSharedCounts';

export function StocktakeReviewScreen() {
  const t = useStrings('stocktakes');
  const {stocktakeId} = useParams<'StocktakeReview'>();
  const query = useApiQuery('getStocktake', {params: {id: stocktakeId}});
  const shared = useSharedCounts(stocktakeId, query.data?.postedAt === null);
  useEffect(
    () =>
      shared?.state.subscribe(
        ({changedIds}, before) => changedIds !== before.changedIds && changedIds.length > 0 && refreshQueries(),
      ),
    [shared],
  );
  if (query.data && shared && query.error?.status !== 404) return <Review review={query.data} shared={shared} />;
  return (
    <Screen title={t('title')}>
      <Loaded query={query}>{() => <LoadingState />}</Loaded>
    </Screen>
  );
}

function Review({review, shared}: {review: StocktakeReview; shared: SharedCounts}) {
  const t = useStrings('stocktakes');
  const format = useFormat();
  const navigation = useAppNavigation();
  const {id, postedAt, findings} = review;
  const [finding, setFinding] = useState<StocktakeFinding>('different');
  const lines = usePagedQuery('listStocktakeLines', {params: {id}, query: {finding}});
  const unsent = useStore(shared.state, state => state.unsent);

  const open = (productId: string) =>
    postedAt
      ? navigation.navigate('Product', {productId})
      : navigation.replace('Stocktake', {stocktakeId: id, productId});
  const options = STOCKTAKE_FINDINGS.filter(value => value !== 'overtaken' || findings.overtaken > 0).map(value => ({
    value,
    label: t(`finding.${value}`),
    count: findings[value],
  }));

  const header = (
    <Column gap="sm" style={styles.header}>
      {postedAt ? (
        <Remark
          icon="check-circle"
          tone="success"
          text={t('postedBy', {name: review.postedByName, when: format.dateTime(postedAt)})}
        />
      ) : null}
      <Row gap="md">
        <FigureCard
          label={t('missing')}
          value={format.money(review.missingValue)}
          note={t(`valuedAt.${review.valuedAt}`)}
        />
        <FigureCard
          label={t('found')}
          value={format.money(review.foundValue)}
          note={t(`valuedAt.${review.valuedAt}`)}
        />
      </Row>
      <Chips wrap label={t('show')} options={options} value={finding} onChange={setFinding} />
    </Column>
  );
  return (
    <Screen
      title={t('title')}
      subtitle={scopeText(review, t)}
      headerRight={<ReviewMenu stocktake={review} onDiscarded={shared.sync} />}
      footer={!postedAt && <ReviewActions review={review} hasUnsent={unsent > 0} />}>
      {unsent > 0 &&
        (postedAt ? (
          <LateCounts stocktake={review} shared={shared} />
        ) : (
          <Banner flush kind="info" icon="cloud-upload" text={t('unsent', {count: unsent})} />
        ))}
      <PagedList
        look="rows"
        source={{...lines, refetch: refreshQueries}}
        header={header}
        keyExtractor={line => line.productId}
        renderItem={line => <FindingRow line={line} onPress={() => open(line.productId)} />}
        empty={{icon: 'check-circle', title: t(`nothing.${finding}`)}}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: space.lg},
});
