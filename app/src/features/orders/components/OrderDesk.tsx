import {useRoute} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {EmptyState} from '../../../components/common';
import {useStrings} from '../../../i18n';
import {useAppNavigation, useSetParams} from '../../../navigation/routes';
import {themedStyles, useIsDesk} from '../../../theme';
import {OrderPane} from '../detail/OrderPane';

/** On a desk an order opens beside the list. On a phone it is a screen of its own. */
export function useOrderDesk() {
  const navigation = useAppNavigation();
  const setParams = useSetParams();
  const isDesk = useIsDesk();
  const params: {order?: string} | undefined = useRoute().params;
  return {
    shownId: isDesk ? params?.order : undefined,
    open: (orderId: string) => (isDesk ? setParams({order: orderId}) : navigation.navigate('Order', {orderId})),
  };
}

export function OrderDesk({children}: {children: ReactNode}) {
  const t = useStrings('orders');
  const styles = useStyles();
  const {shownId, open} = useOrderDesk();
  if (!useIsDesk()) return children;
  return (
    <View style={styles.desk}>
      <View style={styles.list}>{children}</View>
      <View style={styles.pane}>
        {shownId ? (
          <OrderPane key={shownId} orderId={shownId} onOpenOrder={open} />
        ) : (
          <EmptyState icon="receipt-long" title={t('paneEmpty')} hint={t('paneEmptyHint')} />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  desk: {flex: 1, flexDirection: 'row'},
  list: {width: '46%', maxWidth: 620, borderRightWidth: 1, borderColor: colors.divider},
  pane: {flex: 1},
}));
