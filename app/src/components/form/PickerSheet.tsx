import {useStrings} from '../../i18n';
import {PagedList, Sheet, type EmptyStateProps, type ListSource} from '../common';
import {Icon, ListRow, Text} from '../ui';
import {SearchField, type SearchFieldProps} from './SearchField';

interface PickerSheetProps<Item> {
  visible?: boolean;
  title: string;
  source: ListSource<Item>;
  describe: (item: Item) => {title: string; subtitle?: string | null; value?: string; selected?: boolean};
  onPick: (item: Item) => void;
  onClose: () => void;
  /** The owner filters `source` by this text. */
  search?: SearchFieldProps & {noMatchHint?: string};
  empty: EmptyStateProps;
}

export function PickerSheet<Item>({source, describe, onPick, search, empty, ...sheet}: PickerSheetProps<Item>) {
  const t = useStrings('common');
  const renderItem = (item: Item) => {
    const {value, selected, ...row} = describe(item);
    const trailing = selected ? <Icon name="check" tone="actionText" /> : <Text weight="medium">{value}</Text>;
    return <ListRow {...row} trailing={trailing} onPress={() => onPick(item)} />;
  };
  return (
    <Sheet fill {...sheet}>
      {search && <SearchField {...search} />}
      <PagedList
        look="rows"
        source={source}
        renderItem={renderItem}
        empty={
          search?.value
            ? {icon: 'search-off', title: t('noMatches'), hint: search.noMatchHint ?? t('noMatchesHint')}
            : empty
        }
      />
    </Sheet>
  );
}
