import {formatQty, parseQty, sum} from '@wdm/domain';
import {Stepper} from '../../../components/form';
import {Column, Remark, Row, Text, Touchable} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat, useSettings} from '../../../store/settings';
import {growing, space, themedStyles, TOUCH_TARGET, useIsDesk} from '../../../theme';
import {amountOf, type FormLine, priceOf} from './formValues';
import type {OrderFormState} from './useOrderForm';

interface FormLineRowProps {
  line: FormLine;
  state: OrderFormState;
  onChange: (line: FormLine) => void;
  onEditPrice: () => void;
}

function Supply({line, state: {order, amending, guide}}: Pick<FormLineRowProps, 'line' | 'state'>) {
  const t = useStrings('orderForm');
  const format = useFormat();
  const styles = useStyles();
  const isThis = ({productId}: {productId: string}) => productId === line.productId;
  const inWords = (qty: bigint) => ({qty: format.qty(formatQty(qty), line.unit)});
  const coming = sum((guide?.remainders ?? []).filter(isThis).map(({qty}) => parseQty(qty)));
  const reservedHere = amending && order ? order.lines.filter(isThis).map(({qtyOrdered}) => parseQty(qtyOrdered)) : [];
  if (line.available === undefined) return null;
  const available = parseQty(line.available) + sum(reservedHere);
  return (
    <Row wrap gap="none" style={styles.remarks}>
      {parseQty(line.qty) > available ? (
        <Remark
          icon="warning"
          tone="warning"
          text={t(available > 0n ? 'onlyAvailable' : 'noneAvailable', inWords(available))}
        />
      ) : (
        <Text size="small" tone="muted">
          {t('available', inWords(available))}
        </Text>
      )}
      {coming > 0n && <Remark icon="update" tone="warning" text={t('alreadyComing', inWords(coming))} />}
    </Row>
  );
}

export function FormLineRow({line, state, onChange, onEditPrice}: FormLineRowProps) {
  const t = useStrings('orderForm');
  const format = useFormat();
  const styles = useStyles();
  const {currency} = useSettings();
  const isDesk = useIsDesk();
  const price = priceOf(line);
  const priceText = price === null ? t('enterPrice') : `${format.money(price)} / ${line.unit}`;
  const goods = (
    <Column grow gap="none">
      <Text>{line.name}</Text>
      {state.type === 'sales' && <Supply line={line} state={state} />}
    </Column>
  );
  const priceButton = (
    <Touchable
      aria-label={`${t('priceOf', {name: line.name})}: ${priceText}`}
      onPress={onEditPrice}
      style={[styles.price, isDesk ? styles.priceColumn : growing]}>
      <Remark icon="edit" tone={price === null ? 'danger' : 'actionText'} text={priceText} />
      {line.unitPrice !== null && (
        <Text size="caption" tone="muted">
          {t('setByHand')}
        </Text>
      )}
    </Touchable>
  );
  const stepper = (
    <Stepper
      name={line.name}
      wholeUnits={line.wholeUnits}
      value={line.qty}
      onChange={qty => onChange({...line, qty})}
    />
  );
  const amount = (
    <Text weight="medium" align="right" style={isDesk && styles.amountColumn}>
      {price !== null && format.money(amountOf(line, currency))}
    </Text>
  );
  const isLoadedInFull = state.order?.lines.some(
    ({id, qtyOrdered, qtyToFollow}) => id === line.id && qtyOrdered === line.qty && !qtyToFollow,
  );
  const load = state.isLoaded && !isLoadedInFull && (
    <Row>
      <Remark icon="local-shipping" tone="warning" text={t('onTheVan')} />
      <Stepper
        alwaysOpen
        name={t('loadOf', {name: line.name})}
        wholeUnits={line.wholeUnits}
        value={line.loaded ?? line.qty}
        onChange={loaded => onChange({...line, loaded})}
      />
    </Row>
  );
  if (isDesk) {
    return (
      <Column gap="xs" style={[styles.line, styles.dense]}>
        <Row gap="md">
          {goods}
          {priceButton}
          {stepper}
          {amount}
        </Row>
        {load}
      </Column>
    );
  }
  return (
    <Column gap="xs" style={styles.line}>
      <Row align="flex-start">
        {goods}
        {amount}
      </Row>
      <Row align="flex-start">
        {priceButton}
        {stepper}
      </Row>
      {load}
    </Column>
  );
}

const useStyles = themedStyles(colors => ({
  line: {paddingHorizontal: space.lg, paddingVertical: space.md, backgroundColor: colors.surface},
  remarks: {columnGap: space.md},
  dense: {paddingVertical: space.xs},
  price: {minHeight: TOUCH_TARGET, justifyContent: 'center'},
  priceColumn: {width: '20%'},
  amountColumn: {minWidth: '13%'},
}));
