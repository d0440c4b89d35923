import type {Party} from '@wdm/domain';
import {PagedList, Sheet} from '../../../components/common';
import {SearchField} from '../../../components/form';
import {Button, CountBubble, Icon, ListRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {usePagedQuery} from '../../../services/queries';
import {useSearch} from '../../records/useSearch';

interface CustomerPickerProps {
  roundId: string | undefined;
  partyIds: string[];
  onToggle: (party: Party) => void;
  onClose: () => void;
}

/** Stays open, so that a whole round is tapped in, in its order. */
export function CustomerPicker({roundId, partyIds, onToggle, onClose}: CustomerPickerProps) {
  const t = useStrings('rounds');
  const tc = useStrings('common');
  const search = useSearch();
  const customers = usePagedQuery('listParties', {query: {kind: 'customer', q: search.q}}, {keepPrevious: true});

  function row(party: Party) {
    const stop = partyIds.indexOf(party.id) + 1;
    const elsewhere = party.roundId && party.roundId !== roundId && t('onRound', {name: party.roundName});
    return (
      <ListRow
        title={party.name}
        subtitle={[party.address, elsewhere].filter(Boolean).join(' · ')}
        trailing={stop > 0 ? <CountBubble count={String(stop)} /> : <Icon name="add" tone="actionText" />}
        onPress={() => onToggle(party)}
      />
    );
  }

  return (
    <Sheet
      fill
      title={t('addCustomers')}
      onClose={onClose}
      footer={<Button large label={tc('done')} onPress={onClose} />}>
      <SearchField {...search.field} />
      <PagedList
        look="rows"
        source={customers}
        renderItem={row}
        empty={search.noMatches ?? {icon: 'storefront', title: t('noCustomers')}}
      />
    </Sheet>
  );
}
