import type {PartyProduct} from '@wdm/domain';
import {useEffect, useRef} from 'react';
import {View, type TextInput, type TextInputKeyPressEvent} from 'react-native';
import {NumberField, TextField} from '../../../components/form';
import {Banner, Column, Row, Text, Touchable} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {fieldErrorText} from '../../../i18n/errorText';
import {useFormat} from '../../../store/settings';
import {cardShadow, radius, space, themedStyles, TOUCH_TARGET} from '../../../theme';
import {PriceAndStock} from './ProductRow';
import type {OrderFormState} from './useOrderForm';
import {useQuickLine} from './useQuickLine';

const ARROWS: Record<string, number> = {ArrowDown: 1, ArrowUp: -1};

/** Type, Enter, quantity, Enter. */
export function QuickLine({state}: {state: OrderFormState}) {
  const t = useStrings('orderForm');
  const tc = useStrings('common');
  const styles = useStyles();
  const format = useFormat();
  const line = useQuickLine(state);
  const productInput = useRef<TextInput>(null);
  const qtyInput = useRef<TextInput>(null);
  useEffect(() => productInput.current?.focus(), [state.form.values.partyId]);

  function choose(product?: PartyProduct) {
    if (line.text.trim() === '') return;
    line.choose(product);
    qtyInput.current?.focus();
  }

  function onKeyPress(event: TextInputKeyPressEvent) {
    const {key} = event.nativeEvent;
    if (key === 'Escape') {
      line.clear();
      productInput.current?.focus();
    } else if (ARROWS[key]) {
      event.preventDefault();
      line.move(ARROWS[key]);
    }
  }

  return (
    <Column gap="sm" style={styles.above}>
      <Row align="flex-start" wrap={false} style={styles.above}>
        <Column grow>
          <TextField
            ref={productInput}
            label={t('quick.product')}
            placeholder={t('quick.productHint')}
            autoComplete="off"
            autoCorrect={false}
            blurOnSubmit={false}
            maxLength={200}
            value={line.text}
            error={line.found?.problem}
            onChange={line.type}
            onKeyPress={onKeyPress}
            onSubmitEditing={() => choose()}
          />
        </Column>
        <View style={styles.qty}>
          <NumberField
            ref={qtyInput}
            label={tc('quantity')}
            placeholder={line.proposedQty && format.qty(line.proposedQty)}
            suffix={line.product?.unit}
            blurOnSubmit={false}
            value={line.qty}
            error={line.qtyProblem && fieldErrorText(line.qtyProblem)}
            onChange={qty => {
              line.setQty(qty);
              qtyInput.current?.focus();
            }}
            onKeyPress={onKeyPress}
            onSubmitEditing={() => line.add() && productInput.current?.focus()}
          />
        </View>
        {line.suggestions.length > 0 && (
          <View role="radiogroup" aria-label={t('quick.suggestions')} style={styles.suggestions}>
            {line.suggestions.map((product, index) => (
              <Touchable
                key={product.id}
                role="radio"
                tabIndex={-1}
                aria-checked={index === line.highlighted}
                onPress={() => choose(product)}
                style={[styles.suggestion, index === line.highlighted && styles.highlighted]}>
                <Text grow numberOfLines={1} weight={index === line.highlighted ? 'medium' : 'regular'}>
                  {product.name}{' '}
                  <Text size="caption" tone="muted">
                    {product.sku}
                  </Text>
                </Text>
                <PriceAndStock product={product} type={state.type} />
              </Touchable>
            ))}
          </View>
        )}
      </Row>
      {line.notAdded.length > 0 && (
        <Banner
          kind="danger"
          text={line.notAdded.join('\n')}
          action={{label: tc('close'), onPress: line.forgetNotAdded}}
        />
      )}
    </Column>
  );
}

const useStyles = themedStyles(colors => ({
  above: {zIndex: 1},
  qty: {width: 180},
  suggestions: {
    position: 'absolute',
    top: '100%',
    left: 0,
    right: 0,
    marginTop: space.xs,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
    ...cardShadow(colors),
  },
  suggestion: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
  },
  highlighted: {backgroundColor: colors.activeRow},
}));
