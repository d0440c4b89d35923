import {useState, type ReactElement, type ReactNode} from 'react';
import {PagedList, Screen, type EmptyStateProps} from '../../components/common';
import {SearchField} from '../../components/form';
import {Chips} from '../../components/ui';
import {useStrings} from '../../i18n';
import type {ApiInput} from '../../services/api';
import {usePagedQuery, type ItemOf} from '../../services/queries';
import {useSearch} from './useSearch';

type RecordRoute = 'listProducts' | 'listCategories' | 'listParties';

interface RecordsScreenProps<Name extends RecordRoute> {
  title: string;
  route: Name;
  filter?: object;
  searchLabel?: string;
  renderItem: (item: ItemOf<Name>) => ReactElement;
  empty: EmptyStateProps;
  add: {label: string; onPress: () => void};
  headerRight?: ReactNode;
  children?: ReactNode;
}

/** A searchable list of records that are archived and never deleted. */
export function RecordsScreen<Name extends RecordRoute>(props: RecordsScreenProps<Name>) {
  const t = useStrings('records');
  const search = useSearch();
  const [archived, setArchived] = useState(false);
  const query = {...props.filter, q: search.q, archived: String(archived)};
  const records = usePagedQuery(props.route, {query} as ApiInput<Name>, {keepPrevious: Boolean(search.q)});
  const noneArchived = {icon: 'archive', title: t('noneArchived'), hint: t('noneArchivedHint')} as const;
  const views = [
    {value: false, label: t('active')},
    {value: true, label: t('archived')},
  ];
  return (
    <Screen title={props.title} headerRight={props.headerRight} floatingAction={props.add}>
      <SearchField label={props.searchLabel} {...search.field} />
      <Chips label={t('show')} options={views} value={archived} onChange={setArchived} />
      <PagedList
        look="rows"
        source={records}
        renderItem={props.renderItem}
        empty={search.noMatches ?? (archived ? noneArchived : props.empty)}
      />
      {props.children}
    </Screen>
  );
}
