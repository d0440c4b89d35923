import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Row} from '../../../components/ui';
import {TEXT_SCALE, useIsDesk} from '../../../theme';

/** Cards that a phone stacks, and a desk sets side by side. */
export function Band({children}: {children: ReactNode}) {
  if (!useIsDesk()) return children;
  return (
    <Row wrap gap="md" align="stretch">
      {Children.map(children, child => child && <View style={styles.share}>{child}</View>)}
    </Row>
  );
}

export function Pair({children}: {children: ReactNode}) {
  return (
    <Row gap="md" grow={useIsDesk()}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  share: {flexGrow: 1, flexShrink: 1, flexBasis: 310 * TEXT_SCALE},
});
