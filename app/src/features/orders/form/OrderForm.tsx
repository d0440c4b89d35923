import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {PagedList, ScreenBody} from '../../../components/common';
import {DateField, FieldError, TextField} from '../../../components/form';
import {Banner, Button, Column, Row, ValueRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat, useSettings} from '../../../store/settings';
import {space} from '../../../theme';
import {FormHeader} from './FormHeader';
import {FormLineRow} from './FormLineRow';
import {priceOf, totalOf, withLine, type FormLine} from './formValues';
import type {FormStart} from './loadValues';
import {PriceSheet} from './PriceSheet';
import {useOrderForm} from './useOrderForm';

export function OrderForm({start, onRestart}: {start: FormStart; onRestart: () => void}) {
  const t = useStrings('orderForm');
  const tc = useStrings('common');
  const format = useFormat();
  const {currency} = useSettings();
  const state = useOrderForm(start);
  const {form, amending, changeLines, send} = state;
  const {lines} = form.values;
  const [pricing, setPricing] = useState<FormLine | null>(null);
  const save = (line: FormLine) => changeLines(current => withLine(current, line));

  const unpriced = form.submitCount > 0 && lines.find(line => priceOf(line) === null);

  const footer = (
    <>
      <FieldError error={form.errorOf('lines') ?? form.errorOf('dueDate') ?? form.errorOf('note')} />
      {unpriced && <FieldError error={t('needsPrice', {name: unpriced.name})} />}
      <ValueRow strong label={tc('total')} value={format.money(totalOf(lines, currency))} />
      <Row align="stretch">
        {!amending && (
          <Button
            large
            grow
            variant="outline"
            label={t('saveDraft')}
            disabled={form.isSubmitting}
            onPress={() => send({draft: true})}
          />
        )}
        <Button
          large
          grow
          label={t(amending ? 'saveLines' : 'place')}
          busy={form.isSubmitting}
          onPress={() => send({draft: false})}
        />
      </Row>
    </>
  );

  const details = (
    <Column style={styles.details}>
      <DateField label={t('dueDate')} hint={t('dueDateHint')} min={format.today()} {...form.field('dueDate')} />
      <TextField multiline label={tc('note')} hint={t(`noteHint.${start.type}`)} {...form.field('note')} />
    </Column>
  );

  return (
    <ScreenBody footer={footer}>
      {state.outdated && (
        <Banner flush kind="warning" text={t('outdated')} action={{label: t('restart'), onPress: onRestart}} />
      )}
      <PagedList
        look="flush"
        source={{items: lines}}
        header={<FormHeader state={state} />}
        footer={amending || lines.length === 0 ? null : details}
        empty={{
          icon: 'add-shopping-cart',
          title: t('noLines'),
          hint: t(form.values.partyId ? 'noLinesHint' : `chooseFirst.${start.type}`),
        }}
        renderItem={line => <FormLineRow line={line} onChange={save} onEditPrice={() => setPricing(line)} />}
      />
      {pricing && <PriceSheet line={pricing} onSave={save} onClose={() => setPricing(null)} />}
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  details: {padding: space.lg},
});
