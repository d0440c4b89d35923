import {settingsSchema, type Settings} from '@wdm/domain';
import {getCalendars} from 'expo-localization';
import {useEffect, useEffectEvent, useState} from 'react';
import {Screen} from '../../../components/common';
import {CheckField, FoldedFields, NumberField, TextField, useLeaveGuard} from '../../../components/form';
import {Button, Remark} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useApiMutation} from '../../../services/queries';
import {useSettings} from '../../../store/settings';
import {SaveButton} from '../../records/SaveButton';
import {QUIET, useRecordForm} from '../../records/useRecordForm';
import {CurrencyWarning} from '../components/CurrencyWarning';
import {WeekdaysField} from '../components/WeekdaysField';

const TAX_FIELDS = ['taxRate', 'taxId'] as const;

const toValues = (settings: Settings) => ({
  ...settings,
  cutOffTime: settings.cutOffTime ?? '',
  paymentTermsDays: String(settings.paymentTermsDays),
  taxRate: settings.taxRate === '0' ? '' : settings.taxRate,
});

/** Takes 9:30, 9.30, 9h30 and 0930 alike, and 9h as 09:00. */
const toClockTime = (typed: string) =>
  typed
    .trim()
    .replace(
      /^(\d{1,2})(?:h|[:.h]?(\d\d))$/,
      (_, hour: string, minute: string = '00') => `${hour.padStart(2, '0')}:${minute}`,
    );

/** One zone can have several names, such as Asia/Saigon and Asia/Ho_Chi_Minh. */
const canonicalZone = (timeZone: string) =>
  settingsSchema.shape.timeZone.safeParse(timeZone).success &&
  Intl.DateTimeFormat('en', {timeZone}).resolvedOptions().timeZone;

export function SettingsScreen() {
  const t = useStrings('settings');
  const settings = useSettings();
  const update = useApiMutation('updateSettings', QUIET);
  const [keepPrices, setKeepPrices] = useState(false);
  const form = useRecordForm({
    schema: settingsSchema,
    initialValues: toValues(settings),
    toInput: values => ({
      ...values,
      currency: values.currency.trim().toUpperCase(),
      cutOffTime: toClockTime(values.cutOffTime) || null,
      paymentTermsDays: values.paymentTermsDays ? Number(values.paymentTermsDays) : undefined,
      taxRate: values.taxRate || '0',
    }),
    save: body => update.mutateAsync({body: {...body, keepPrices}}),
    refusals: {
      currency_fixed: 'currency',
      amount_decimals: 'currency',
      unknown_currency: 'currency',
      prices_not_converted: 'currency',
    },
    onSaved: saved => {
      setKeepPrices(false);
      show(saved);
    },
  });
  useLeaveGuard(form.dirty);

  function show(saved: Settings): void {
    form.resetForm({values: toValues(saved)});
  }

  // This screen stays mounted behind the others, and another manager may change the settings meanwhile.
  const follow = useEffectEvent((latest: Settings) => form.dirty || show(latest));
  useEffect(() => {
    follow(settings);
  }, [settings]);

  const currency = form.values.currency.toUpperCase();
  const deviceZone = getCalendars()[0].timeZone;
  const footer = (
    <>
      {form.dirty && form.isValid && <Remark icon="edit" tone="muted" text={t('unsaved')} />}
      <SaveButton form={form} />
    </>
  );
  return (
    <Screen scroll title={t('title')} footer={footer}>
      <TextField label={t('name')} hint={t('nameHint')} autoCapitalize="words" {...form.field('name')} />
      <TextField label={t('address')} multiline {...form.field('address')} />
      <TextField
        label={t('currency')}
        hint={t('currencyHint')}
        maxLength={3}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.field('currency')}
      />
      {currency.length === 3 && currency !== settings.currency && !form.errorOf('currency') && (
        <CurrencyWarning currency={currency} />
      )}
      {(keepPrices || update.error?.code === 'prices_not_converted') && (
        <CheckField label={t('keepPrices')} value={keepPrices} onChange={setKeepPrices} />
      )}
      <TextField
        label={t('timeZone')}
        hint={t('timeZoneHint')}
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('timeZone')}
      />
      {deviceZone && canonicalZone(deviceZone) !== canonicalZone(form.values.timeZone) ? (
        <Button
          variant="outline"
          icon="public"
          label={t('useDeviceZone', {zone: deviceZone})}
          onPress={() => form.setFieldValue('timeZone', deviceZone)}
        />
      ) : null}
      <WeekdaysField label={t('deliveryDays')} {...form.field('deliveryDays')} />
      <TextField
        label={t('cutOffTime')}
        hint={t('cutOffHint')}
        keyboardType="numbers-and-punctuation"
        {...form.field('cutOffTime')}
      />
      <NumberField
        label={t('terms')}
        hint={t('termsHint')}
        suffix={t('days')}
        kind="whole"
        {...form.field('paymentTermsDays')}
      />
      <TextField
        label={t('paymentDetails')}
        hint={t('paymentDetailsHint')}
        multiline
        {...form.field('paymentDetails')}
      />
      <FoldedFields
        title={t('tax')}
        hint={t('taxHint')}
        inUse={TAX_FIELDS.some(name => form.values[name])}
        hasError={TAX_FIELDS.some(form.errorOf)}>
        <NumberField label={t('taxRate')} hint={t('taxRateHint')} suffix="%" {...form.field('taxRate')} />
        <TextField
          label={t('taxId')}
          hint={t('taxIdHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.field('taxId')}
        />
      </FoldedFields>
    </Screen>
  );
}
