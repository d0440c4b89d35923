import {readCode, SCALE_CODE, weightUnitOf} from '@wdm/domain';
import {CheckField, NumberField, type FieldBinding} from '../../../components/form';
import {Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';

export interface CodeValues {
  code: string;
  packQty: string;
  scale: boolean;
}

/** The seven digits that a scale prints for this product, given alone or on one of its labels. */
function scaleCodeOf(text: string, unit: string): string | undefined {
  const code = readCode(text);
  if (code.kind !== 'goods' || !weightUnitOf(unit)) return undefined;
  return SCALE_CODE.test(code.text) ? code.text : code.scale?.code;
}

export function toCodeInput({code, packQty, scale}: CodeValues, unit: string) {
  const scaleCode = scale ? scaleCodeOf(code, unit) : undefined;
  return scaleCode ? {code: scaleCode, scale} : {code, packQty};
}

interface CodeKindFieldsProps {
  code: string;
  unit: string;
  packQty: FieldBinding<string>;
  scale: FieldBinding<boolean>;
}

/** What one scan of a new code counts: a pack size, or the weight on a scale's label. */
export function CodeKindFields({code, unit, packQty, scale}: CodeKindFieldsProps) {
  const t = useStrings('scanning');
  const scaleCode = scaleCodeOf(code, unit);
  return (
    <>
      {scaleCode ? <CheckField {...scale} label={t('attach.scale')} /> : null}
      {scaleCode && scale.value ? (
        <Text size="small" tone="muted">
          {t('attach.scaleHint', {code: scaleCode})}
        </Text>
      ) : (
        <NumberField
          {...packQty}
          selectTextOnFocus
          label={t('attach.packQty')}
          hint={t('attach.packQtyHint')}
          suffix={unit}
        />
      )}
    </>
  );
}
