import {dayOf, type OrderSummary} from '@wdm/domain';
import {useState} from 'react';
import {ActionSheet, Sheet, type SheetAction} from '../../../components/common';
import type {Selection} from '../../../components/table';
import {Button, IconButton, Row, Text} from '../../../components/ui';
import {VanChoices} from '../../../components/van';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {useIsDesk} from '../../../theme';
import {DaySheet} from '../components/DaySheet';
import {idsOf, useSelectionActions} from './useSelectionActions';

/** Approving and printing keep the ticks for the next step. Moving ends them, or they would move again with the next lot. */
export function SelectionBar({selection}: {selection: Selection<OrderSummary>}) {
  const t = useStrings('orders');
  const tv = useStrings('vans');
  const format = useFormat();
  const isDesk = useIsDesk();
  const [sheet, setSheet] = useState<'more' | 'van' | 'date' | null>(null);
  const {sales, approve, print, changeDate} = useSelectionActions(selection.items);
  const count = t('selection.count', {count: selection.items.length});
  const close = () => setSheet(null);

  function finish() {
    close();
    selection.clear();
  }

  const offered: ((SheetAction & {busy?: boolean}) | false)[] = [
    sales.length > 0 && {label: t('selection.move'), icon: 'local-shipping', onPress: () => setSheet('van')},
    approve && {label: t('selection.approve'), icon: 'thumb-up', ...approve},
    {label: t('date.title'), icon: 'event', onPress: () => setSheet('date')},
    sales.length > 0 && {label: t('selection.print'), icon: 'print', ...print},
  ];
  const actions = offered.filter(action => action !== false);
  const busy = actions.some(action => action.busy);
  const inMenu = isDesk ? [] : actions.slice(1);

  return (
    <Row>
      <IconButton icon="close" tone="muted" label={t('selection.clear')} onPress={selection.clear} />
      <Text grow size="small" weight="bold" aria-live="polite">
        {count}
      </Text>
      {actions.map(({icon, ...action}, index) =>
        isDesk ? (
          <Button key={icon} variant={index === 0 ? 'primary' : 'outline'} icon={icon} {...action} />
        ) : (
          index === 0 && <Button key={icon} {...action} busy={busy} />
        ),
      )}
      {inMenu.length > 0 && (
        <IconButton icon="more-vert" label={t('selection.more')} disabled={busy} onPress={() => setSheet('more')} />
      )}

      {sheet === 'more' && <ActionSheet title={count} actions={inMenu} onClose={close} />}
      {sheet === 'date' && (
        <DaySheet purpose="dueDate" onSubmit={day => changeDate(day).then(finish)} onClose={close} />
      )}
      {sheet === 'van' && sales[0] && (
        <Sheet title={tv('move.which')} onClose={close}>
          <VanChoices day={dayOf(sales[0], format.today())} orderIds={idsOf(sales)} onMoved={finish} />
        </Sheet>
      )}
    </Row>
  );
}
