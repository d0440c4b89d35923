import {useState, type ReactElement, type ReactNode} from 'react';
import {PagedList, Screen, type EmptyStateProps} from '../../components/common';
import {SearchField} from '../../components/form';
import {Table, Toolbar, type TableColumn} from '../../components/table';
import {Chips} from '../../components/ui';
import {useStrings} from '../../i18n';
import type {ApiInput} from '../../services/api';
import {usePagedQuery, type ItemOf} from '../../services/queries';
import {useIsDesk} from '../../theme';
import {useSearch} from './useSearch';

type RecordRoute = 'listProducts' | 'listCategories' | 'listParties';

interface RecordsScreenProps<Name extends RecordRoute> {
  title: string;
  route: Name;
  filter?: object;
  searchLabel?: string;
  renderItem: (item: ItemOf<Name>) => ReactElement;
  /** At a desk, the records are a table. */
  table?: {columns: (TableColumn<ItemOf<Name>> | false)[]; onOpen: (item: ItemOf<Name>) => void};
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
  const table = useIsDesk() ? props.table : undefined;
  const list = {source: records, empty: search.noMatches ?? (archived ? noneArchived : props.empty)};
  return (
    <Screen wide={Boolean(table)} title={props.title} headerRight={props.headerRight} addAction={props.add}>
      <Toolbar
        search={<SearchField label={props.searchLabel} {...search.field} />}
        after={<Chips label={t('show')} options={views} value={archived} onChange={setArchived} />}
      />
      {table ? (
        <Table label={props.title} {...list} {...table} />
      ) : (
        <PagedList look="rows" {...list} renderItem={props.renderItem} />
      )}
      {props.children}
    </Screen>
  );
}
