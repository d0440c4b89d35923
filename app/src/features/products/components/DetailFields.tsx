import {CheckField, FoldedFields, NumberField, TextField, type FieldBinding} from '../../../components/form';
import {useStrings} from '../../../i18n';
import {useFormat, useSettings} from '../../../store/settings';

const DETAILS = ['shelf', 'tolerance', 'taxRate', 'openingCost'] as const;

interface DetailFieldsProps {
  field: (name: (typeof DETAILS)[number]) => FieldBinding<string>;
  wholeUnits: FieldBinding<boolean>;
}

export function DetailFields({field, wholeUnits}: DetailFieldsProps) {
  const t = useStrings('products');
  const format = useFormat();
  const {taxRate} = useSettings();
  return (
    <FoldedFields
      title={t('details')}
      hint={t('detailsHint')}
      inUse={DETAILS.some(name => field(name).value !== '')}
      hasError={DETAILS.some(name => field(name).error)}>
      <TextField
        label={t('shelf')}
        hint={t('shelfHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...field('shelf')}
      />
      <CheckField label={t('wholeUnits')} {...wholeUnits} />
      <NumberField label={t('tolerance')} hint={t('toleranceHint')} suffix="%" {...field('tolerance')} />
      <NumberField
        label={t('taxRate')}
        hint={t('taxRateHint', {rate: format.qty(taxRate)})}
        suffix="%"
        {...field('taxRate')}
      />
      <NumberField label={t('unitCost')} hint={t('unitCostHint')} kind="price" {...field('openingCost')} />
    </FoldedFields>
  );
}
