import {useState} from 'react';
import {PagedList, Screen} from '../../../components/common';
import {Chips} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {usePagedQuery} from '../../../services/queries';
import {DocumentRow} from '../components/DocumentRow';

const KINDS = ['invoice', 'delivery_note', 'credit_note'] as const;

export function DocumentsScreen() {
  const t = useStrings('documents');
  const all = {value: undefined, label: useStrings('common')('all')};
  const [kind, setKind] = useState<(typeof KINDS)[number]>();
  const documents = usePagedQuery('listDocuments', {query: {kind}});
  return (
    <Screen title={t('title')}>
      <Chips
        label={t('filter')}
        options={[all, ...KINDS.map(value => ({value, label: t(`kinds.${value}`)}))]}
        value={kind}
        onChange={setKind}
      />
      <PagedList
        look="rows"
        source={documents}
        renderItem={document => <DocumentRow document={document} />}
        empty={
          kind
            ? {icon: 'description', title: t('noneOfKind')}
            : {icon: 'description', title: t('empty'), hint: t('emptyHint')}
        }
      />
    </Screen>
  );
}
