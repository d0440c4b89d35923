import type {VanItem, VanItemOutcome} from '@wdm/domain';
import {Fragment, useMemo, useState} from 'react';
import {confirm, PagedList, toast} from '../../../components/common';
import {OutcomeCorrection} from '../../../components/correction/OutcomeCorrection';
import {CellButton, CellText, Table} from '../../../components/table';
import {Button, Card, Chips, Divider, ListRow, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {reasonText} from '../../../i18n/reasonText';
import {useApiMutation, usePagedQuery} from '../../../services/queries';
import {useFormat} from '../../../store/settings';
import {useIsDesk} from '../../../theme';
import {OrderDesk, useOrderDesk} from '../../orders/components/OrderDesk';
import {groupBy} from '../groupBy';

const LOSSES = ['lost', 'written_off'] as const;

/** Goods that were loaded and not delivered, van by van. */
export function VanList() {
  const t = useStrings('outstanding');
  const tc = useStrings('common');
  const format = useFormat();
  const desk = useOrderDesk();
  const tr = useStrings('corrections');
  const [settled, setSettled] = useState(false);
  const goods = usePagedQuery('listVanItems', {query: {settled: `${settled}`}});
  const vans = useMemo(() => goods.items && groupBy(goods.items, item => item.driverId ?? 'dock'), [goods.items]);
  const settle = useApiMutation('settleVanItem', {
    onSuccess: (_, {body}) => toast.success(t(`van.done.${body.outcome}`)),
  });
  const goodsOf = (item: VanItem) => `${format.qty(item.qty, item.unit)} · ${item.name}`;

  const headingOf = ({driverName: name}: VanItem) =>
    settled ? (name ?? tr('cameBack.settled')) : name ? t('van.of', {name}) : t('van.dock');

  async function takeOut(item: VanItem, outcome: (typeof LOSSES)[number]) {
    const question = {title: t(`van.ask.${outcome}`), message: t('van.lostMessage', {goods: goodsOf(item)})};
    if (await confirm({...question, confirmLabel: t('van.lostConfirm'), danger: true})) {
      settle.mutate({params: {id: item.id}, body: {outcome}});
    }
  }

  const buttonFor = (item: VanItem, outcome: VanItemOutcome) => ({
    label: t(`van.${outcome}`),
    'aria-label': `${t(`van.${outcome}`)}: ${item.name}`,
    busy: settle.isPending && settle.variables.params.id === item.id && settle.variables.body.outcome === outcome,
    onPress: () =>
      outcome === 'shelved' ? settle.mutate({params: {id: item.id}, body: {outcome}}) : takeOut(item, outcome),
  });

  const empty = {
    icon: 'local-shipping',
    title: settled ? tr('cameBack.none') : t('empty.vanItems'),
    hint: t('empty.vanItemsHint'),
  } as const;

  const actionsCell = (item: VanItem) =>
    item.outcome ? (
      <>
        <CellText>{tr(`outcome.${item.outcome}`)}</CellText>
        <OutcomeCorrection subject="vanItem" item={item} />
      </>
    ) : (
      [...LOSSES, 'shelved' as const].map(outcome => <CellButton key={outcome} {...buttonFor(item, outcome)} />)
    );

  const table = useIsDesk() && (
    <Table
      label={t('list.vanItems')}
      source={goods}
      empty={empty}
      onOpen={item => desk.open(item.orderId)}
      isShown={item => item.orderId === desk.shownId}
      columns={[
        {title: t('column.van'), width: 130, grow: 1, givesWay: 3, cell: item => item.driverName ?? t('van.dock')},
        {title: t('column.product'), width: 180, grow: 3, cell: goodsOf},
        {title: t('resolve.reason'), width: 120, givesWay: 4, onlyIfUsed: true, cell: item => reasonText(item.reason)},
        {title: t('column.order'), width: 96, givesWay: 2, cell: item => item.orderCode},
        {title: t('column.since'), width: 144, givesWay: 1, cell: item => format.dateTime(item.createdAt)},
        {title: tc('actions'), width: 320, align: 'right', cell: actionsCell},
      ]}
    />
  );

  const options = [
    {value: false, label: tr('cameBack.waiting')},
    {value: true, label: tr('cameBack.settled')},
  ];
  return (
    <>
      <Chips label={tr('cameBack.label')} options={options} value={settled} onChange={setSettled} />
      <OrderDesk>
        {table || (
          <PagedList
            source={{...goods, items: vans}}
            empty={empty}
            renderItem={({items}) => (
              <Card>
                <Text role="heading" aria-level={2} weight="bold">
                  {headingOf(items[0])}
                </Text>
                {items.map(item => (
                  <Fragment key={item.id}>
                    <Divider />
                    <ListRow
                      title={goodsOf(item)}
                      subtitle={[
                        item.reason === 'damaged' && t('van.damaged'),
                        item.orderCode,
                        format.dateTime(item.createdAt),
                      ]
                        .filter(Boolean)
                        .join(' · ')}
                      onPress={() => desk.open(item.orderId)}
                    />
                    {item.outcome ? (
                      <Row>
                        <Text grow weight="medium">
                          {tr(`outcome.${item.outcome}`)}
                        </Text>
                        <OutcomeCorrection subject="vanItem" item={item} />
                      </Row>
                    ) : (
                      <Row align="stretch">
                        {LOSSES.map(loss => (
                          <Button grow key={loss} variant="outline" {...buttonFor(item, loss)} />
                        ))}
                        <Button grow {...buttonFor(item, 'shelved')} />
                      </Row>
                    )}
                  </Fragment>
                ))}
              </Card>
            )}
          />
        )}
      </OrderDesk>
    </>
  );
}
