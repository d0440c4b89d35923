import {useState} from 'react';
import type {EmptyStateProps} from '../../components/common';
import {useStrings} from '../../i18n';
import {useDebounced} from '../../utils/useDebounced';

/** A search field's text, the query that follows it, and the empty state to show while searching. */
export function useSearch() {
  const t = useStrings('common');
  const [value, onChange] = useState('');
  const q = useDebounced(value.trim()) || undefined;
  const noMatches: EmptyStateProps | null = q
    ? {icon: 'search-off', title: t('noMatches'), hint: t('noMatchesHint')}
    : null;
  return {field: {value, onChange}, q, noMatches};
}
