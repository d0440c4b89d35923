import {useState} from 'react';
import {PagedList, Screen} from '../../../components/common';
import {Segments} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {usePagedQuery} from '../../../services/queries';
import {SubmissionCard} from '../components/SubmissionCard';

export function SubmissionsScreen() {
  const t = useStrings('outstanding');
  const [reviewed, setReviewed] = useState<'false' | 'true'>('false');
  const submissions = usePagedQuery('listSubmissions', {query: {reviewed}});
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
      <PagedList
        key={reviewed}
        source={submissions}
        empty={{icon: 'task-alt', title: t('empty.filtered'), hint: t('review.emptyHint')}}
        renderItem={submission => <SubmissionCard key={submission.id} submission={submission} />}
      />
    </Screen>
  );
}
