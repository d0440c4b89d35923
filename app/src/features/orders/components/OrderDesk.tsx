import {useRoute} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Button} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation, useSetParams} from '../../../navigation/routes';
import {onKeys} from '../../../platform/keys';
import {DESK_ROW_HEIGHT, radius, space, TEXT_SCALE, themedStyles} from '../../../theme';
import {OrderPane} from '../detail/OrderPane';

const PANE_WIDTH = 420 * TEXT_SCALE;
const ROOM_FOR_PANE = 1180 * Math.max(1, TEXT_SCALE);

/** Where there is room, an order opens beside the list. Otherwise it is a screen of its own. */
export function useOrderDesk() {
  const navigation = useAppNavigation();
  const setParams = useSetParams();
  const hasRoom = useWindowDimensions().width >= ROOM_FOR_PANE;
  const params: {order?: string} | undefined = useRoute().params;
  return {
    shownId: hasRoom ? params?.order : undefined,
    open: (orderId: string) => (hasRoom ? setParams({order: orderId}) : navigation.navigate('Order', {orderId})),
    close: () => setParams({order: undefined}),
  };
}

export function OrderDesk({children}: {children: ReactNode}) {
  const t = useStrings('common');
  const styles = useStyles();
  const {shownId, open, close} = useOrderDesk();
  return (
    <View style={styles.desk} {...onKeys({Escape: shownId ? close : undefined}, {within: true})}>
      <View style={styles.list}>{children}</View>
      {shownId ? (
        <View style={styles.pane}>
          <Button variant="plain" icon="close" label={t('close')} onPress={close} style={styles.close} />
          <OrderPane key={shownId} orderId={shownId} onOpenOrder={open} />
        </View>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  desk: {flex: 1, flexDirection: 'row'},
  list: {flex: 1},
  pane: {
    width: PANE_WIDTH,
    marginTop: space.xs,
    borderLeftWidth: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.control,
    borderColor: colors.border,
  },
  close: {minHeight: DESK_ROW_HEIGHT, alignSelf: 'flex-end', marginRight: space.sm},
}));
