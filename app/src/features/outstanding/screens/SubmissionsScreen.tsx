import type {Submission, UnbookedWork} from '@wdm/domain';
import {useState} from 'react';
import {PagedList, Screen} from '../../../components/common';
import {Segments} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {usePagedQuery} from '../../../services/queries';
import {refreshQueries} from '../../../services/queryClient';
import {SubmissionCard} from '../components/SubmissionCard';
import {UnbookedWorkCard} from '../components/UnbookedWorkCard';

export function SubmissionsScreen() {
  const t = useStrings('outstanding');
  const [reviewed, setReviewed] = useState<'false' | 'true'>('false');
  const submissions = usePagedQuery('listSubmissions', {query: {reviewed}});
  const unbooked = usePagedQuery('listUnbookedWork', {query: {reviewed}});
  // One list, in which the second begins where the first ends.
  const source =
    submissions.hasNextPage || !submissions.items
      ? submissions
      : {...unbooked, items: unbooked.items && [...submissions.items, ...unbooked.items], refetch: refreshQueries};
  return (
    <Screen title={t('review.title')}>
      <Segments
        options={[
          {value: 'false', label: t('review.toReview')},
          {value: 'true', label: t('review.reviewed')},
        ]}
        value={reviewed}
        onChange={setReviewed}
      />
      <PagedList<Submission | UnbookedWork>
        key={reviewed}
        source={source}
        empty={{icon: 'task-alt', title: t('empty.filtered'), hint: t('review.emptyHint')}}
        renderItem={item =>
          'goods' in item ? (
            <UnbookedWorkCard key={item.id} work={item} />
          ) : (
            <SubmissionCard key={item.id} submission={item} />
          )
        }
      />
    </Screen>
  );
}
