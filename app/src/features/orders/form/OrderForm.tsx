import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, useState} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {PagedList, ScreenBody} from '../../../components/common';
import {DateField, FieldError, TextField} from '../../../components/form';
import {TotalWithTax} from '../../../components/money/TotalWithTax';
import {Banner, Button, Column, Divider, Row} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat, useSettings} from '../../../store/settings';
import {space, TEXT_SCALE, themedStyles, useIsDesk} from '../../../theme';
import {CreditLeft} from './CustomerStanding';
import {FormHeader} from './FormHeader';
import {FormLineRow} from './FormLineRow';
import {type FormLine, priceLines, priceOf, withLine} from './formValues';
import type {FormStart} from './loadValues';
import {LowStockOffer} from './LowStockOffer';
import {PriceSheet} from './PriceSheet';
import {useOrderForm} from './useOrderForm';
import {UsualProducts} from './UsualProducts';

const WIDTH_FOR_SIDE_PANE = 1250 * TEXT_SCALE;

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

  const isDesk = useIsDesk();
  const hasSidePane = useWindowDimensions().width >= WIDTH_FOR_SIDE_PANE;
  const styles = useStyles();
  const list = useRef<FlashListRef<FormLine>>(null);
  const lineCount = useRef(lines.length);
  useEffect(() => {
    if (isDesk && lines.length > lineCount.current) list.current?.scrollToEnd({animated: false});
    lineCount.current = lines.length;
  }, [isDesk, lines.length]);

  const unpriced = form.submitCount > 0 && lines.find(line => priceOf(line) === null);

  const footer = (
    <>
      <FieldError error={form.errorOf('lines') ?? form.errorOf('dueDate') ?? form.errorOf('note')} />
      {unpriced && <FieldError error={t('needsPrice', {name: unpriced.name})} />}
      <CreditLeft state={state} />
      <TotalWithTax label={tc('total')} {...priceLines(lines, currency)} />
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

  const sideBySide = isDesk && !hasSidePane;
  const details = !amending && (
    <Column style={[styles.details, sideBySide && styles.sideBySide]}>
      <Column grow={sideBySide}>
        <DateField label={t('dueDate')} hint={t('dueDateHint')} min={format.today()} {...form.field('dueDate')} />
      </Column>
      <Column grow={sideBySide}>
        <TextField multiline={!isDesk} label={tc('note')} hint={t(`noteHint.${start.type}`)} {...form.field('note')} />
      </Column>
    </Column>
  );

  const lowStock = start.type === 'purchase' && <LowStockOffer state={state} />;

  return (
    <View style={styles.panes}>
      <ScreenBody wide footer={footer}>
        {state.outdated && (
          <Banner flush kind="warning" text={t('outdated')} action={{label: t('restart'), onPress: onRestart}} />
        )}
        {isDesk && <FormHeader state={state} />}
        <PagedList
          listRef={list}
          look="flush"
          source={{items: lines}}
          header={
            hasSidePane ? null : (
              <>
                {!isDesk && <FormHeader state={state} />}
                {lowStock}
              </>
            )
          }
          footer={(!hasSidePane && lines.length > 0 && details) || null}
          empty={{
            icon: 'add-shopping-cart',
            title: t('noLines'),
            hint: t(form.values.partyId ? 'noLinesHint' : `chooseFirst.${start.type}`),
          }}
          renderItem={line => (
            <FormLineRow line={line} state={state} onChange={save} onEditPrice={() => setPricing(line)} />
          )}
        />
        {pricing && <PriceSheet line={pricing} onSave={save} onClose={() => setPricing(null)} />}
      </ScreenBody>
      {hasSidePane && (
        <View style={styles.side}>
          {lowStock ? (
            <ScrollView contentContainerStyle={styles.offers}>{lowStock}</ScrollView>
          ) : (
            <UsualProducts state={state} />
          )}
          <Divider />
          {details}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  side: {width: '38%', maxWidth: 480, borderLeftWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface},
  offers: {paddingTop: space.lg},
  panes: {flex: 1, flexDirection: 'row'},
  sideBySide: {flexDirection: 'row'},
  details: {padding: space.lg},
}));
