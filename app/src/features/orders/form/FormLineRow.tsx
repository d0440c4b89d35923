import {Stepper} from '../../../components/form';
import {Column, Remark, Row, Text, Touchable} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat, useSettings} from '../../../store/settings';
import {space, themedStyles, TOUCH_TARGET} from '../../../theme';
import {priceOf, totalOf, type FormLine} from './formValues';

interface FormLineRowProps {
  line: FormLine;
  onChange: (line: FormLine) => void;
  onEditPrice: () => void;
}

export function FormLineRow({line, onChange, onEditPrice}: FormLineRowProps) {
  const t = useStrings('orderForm');
  const format = useFormat();
  const styles = useStyles();
  const {currency} = useSettings();
  const price = priceOf(line);
  const priceText = price === null ? t('enterPrice') : `${format.money(price)} / ${line.unit}`;
  return (
    <Column gap="xs" style={styles.line}>
      <Row align="flex-start">
        <Text grow>{line.name}</Text>
        {price !== null && <Text weight="medium">{format.money(totalOf([line], currency))}</Text>}
      </Row>
      <Row align="flex-start">
        <Touchable
          aria-label={`${t('priceOf', {name: line.name})}: ${priceText}`}
          onPress={onEditPrice}
          style={styles.price}>
          <Remark icon="edit" tone={price === null ? 'danger' : 'actionText'} text={priceText} />
          {line.unitPrice !== null && (
            <Text size="caption" tone="muted">
              {t('setByHand')}
            </Text>
          )}
        </Touchable>
        <Stepper name={line.name} value={line.qty} onChange={qty => onChange({...line, qty})} />
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(colors => ({
  line: {paddingHorizontal: space.lg, paddingVertical: space.md, backgroundColor: colors.surface},
  price: {flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center'},
}));
