import {defaultDueDate, MAX_NOTE_LENGTH} from '@wdm/domain';
import {confirm, PagedList, Screen} from '../../../components/common';
import {TextField} from '../../../components/form';
import {TotalWithTax} from '../../../components/money/TotalWithTax';
import {Banner, Button, Column, Remark, Row} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {showTab} from '../../../navigation/routes';
import {changeCart, EMPTY_CART, useCart} from '../../../store/cart';
import {useFormat, useSettings} from '../../../store/settings';
import {space, themedStyles} from '../../../theme';
import {CartRow} from '../components/CartRow';
import {OvertakenDraft} from '../components/OvertakenDraft';
import {useCheckout} from '../useCheckout';
import {useOvertakenDraft} from '../useOvertakenDraft';
import {usePricedCart} from '../usePricedCart';

export function CartScreen() {
  const t = useStrings('shop');
  const tc = useStrings('common');
  const styles = useStyles();
  const format = useFormat();
  const dueDate = defaultDueDate(new Date(), useSettings());
  const cart = useCart();
  const {lines, total, tax, refetch} = usePricedCart(cart.lines);
  const {send, busy} = useCheckout(cart, lines);
  const overtaken = useOvertakenDraft(cart);
  const blocked = lines.some(line => !line.available);

  async function askToClear() {
    if (await confirm({title: t('clearQuestion'), confirmLabel: t('clear'), danger: true})) changeCart(EMPTY_CART);
  }

  const afterLines = (
    <Column style={styles.afterLines}>
      <TextField
        multiline
        label={t('note')}
        maxLength={MAX_NOTE_LENGTH}
        value={cart.note}
        onChange={note => changeCart({note})}
      />
      <Row align="stretch">
        <Button
          grow
          variant="outline"
          label={t('saveDraft')}
          disabled={blocked || busy || overtaken !== null}
          onPress={() => send(true)}
        />
        <Button grow variant="dangerOutline" label={t('clear')} onPress={askToClear} />
      </Row>
    </Column>
  );
  const footer = (
    <>
      <Remark icon="local-shipping" tone="muted" text={t('delivery', {day: format.relativeDay(dueDate)})} />
      <TotalWithTax label={tc('total')} total={total} tax={tax} />
      <Button large icon="send" label={t('place')} disabled={blocked} busy={busy} onPress={() => send(false)} />
    </>
  );

  return (
    <Screen
      title={t('cart')}
      footer={lines.length > 0 && (overtaken && !busy ? <OvertakenDraft order={overtaken} /> : footer)}>
      {cart.draft && !overtaken && <Banner flush kind="info" text={t('editingDraft', {code: cart.draft.code})} />}
      {blocked && <Banner flush kind="danger" text={t('removeUnavailable')} />}
      {!blocked && lines.some(line => line.priceChanged) && <Banner flush kind="warning" text={t('pricesChanged')} />}
      <PagedList
        source={{items: lines, refetch}}
        renderItem={line => <CartRow line={line} />}
        footer={lines.length > 0 ? afterLines : null}
        empty={{
          icon: 'shopping-cart',
          title: t('emptyCart'),
          hint: t('emptyCartHint'),
          action: {label: t('browse'), onPress: () => showTab('Catalogue')},
        }}
      />
    </Screen>
  );
}

const useStyles = themedStyles(() => ({
  afterLines: {paddingTop: space.lg},
}));
