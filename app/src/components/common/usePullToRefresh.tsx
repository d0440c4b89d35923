import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {useColors} from '../../theme';

/** Spins only for a pull, not for the refreshes that happen by themselves. */
export function usePullToRefresh(refresh: (() => unknown) | undefined) {
  const [refreshing, setRefreshing] = useState(false);
  const {accent} = useColors();
  if (!refresh) return undefined;
  const onRefresh = async () => {
    setRefreshing(true);
    await refresh();
    setRefreshing(false);
  };
  return <RefreshControl refreshing={refreshing} onRefresh={onRefresh} tintColor={accent} colors={[accent]} />;
}
