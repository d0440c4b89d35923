import {useState} from 'react';
import {SearchField} from '../../../components/form';
import {IconButton} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useIsDesk} from '../../../theme';
import {useDebounced} from '../../../utils/useDebounced';

/** A phone keeps its height for the list, so the field waits behind a button in the top bar. */
export function useSearchBar(label: string) {
  const t = useStrings('common');
  const isDesk = useIsDesk();
  const [text, setText] = useState<string | null>(null);
  const open = text !== null;
  return {
    q: useDebounced(text?.trim() ?? '') || undefined,
    field: (open || isDesk) && <SearchField autoFocus={!isDesk} label={label} value={text ?? ''} onChange={setText} />,
    button: !isDesk && (
      <IconButton
        icon={open ? 'search-off' : 'search'}
        tone="onFill"
        label={t('search')}
        aria-expanded={open}
        onPress={() => setText(open ? null : '')}
      />
    ),
  };
}
