import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsDesk} from '../../theme';

/** Segments, search and filters: stacked on a phone, and side by side at a desk, which leaves its height to the rows. */
export function Toolbar({before, search, after}: {before?: ReactNode; search?: ReactNode; after?: ReactNode}) {
  const isDesk = useIsDesk();
  return (
    <View style={isDesk && styles.row}>
      {before}
      {search ? <View style={isDesk && styles.search}>{search}</View> : null}
      {after}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end'},
  search: {flexGrow: 1, flexBasis: 280},
});
