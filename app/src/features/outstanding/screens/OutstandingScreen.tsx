import {Screen} from '../../../components/common';
import {ReviewBanner} from '../../../components/order/ReviewBanner';
import {Toolbar} from '../../../components/table';
import {Segments} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useParams, useSetParams} from '../../../navigation/routes';
import {useIsDesk} from '../../../theme';
import {useSearchBar} from '../../orders/components/useSearchBar';
import {ShortBanner} from '../../shortages/components/ShortBanner';
import {OutstandingList} from '../components/OutstandingList';
import {VanList} from '../components/VanList';
import {useOutstandingCounts} from '../useOutstandingCounts';

const LISTS = ['remainders', 'returns', 'vanItems'] as const;

export function OutstandingScreen() {
  const t = useStrings('outstanding');
  const setParams = useSetParams();
  const params = useParams<'Outstanding'>();
  const counts = useOutstandingCounts();
  const search = useSearchBar(t('search'));
  const list = LISTS.find(name => name === params?.list) ?? 'remainders';

  return (
    <Screen wide={useIsDesk()} title={t('title')} headerRight={list !== 'vanItems' && search.button}>
      <ReviewBanner flush count={counts?.submissions} />
      <ShortBanner />
      <Toolbar
        before={
          <Segments
            options={LISTS.map(name => ({value: name, label: t(`list.${name}`), count: counts?.[name] || undefined}))}
            value={list}
            onChange={next => setParams({list: next, filter: undefined})}
          />
        }
        search={list !== 'vanItems' && search.field}
      />
      {list === 'vanItems' ? <VanList /> : <OutstandingList key={list} list={list} q={search.q} />}
    </Screen>
  );
}
