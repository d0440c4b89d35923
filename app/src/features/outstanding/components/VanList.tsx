import type {VanItem} from '@wdm/domain';
import {Fragment, useMemo, useState} from 'react';
import {confirm, PagedList, toast} from '../../../components/common';
import {OutcomeCorrection} from '../../../components/correction/OutcomeCorrection';
import {Button, Card, Chips, Divider, ListRow, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useApiMutation, usePagedQuery} from '../../../services/queries';
import {useFormat} from '../../../store/settings';
import {useOrderDesk} from '../../orders/components/OrderDesk';
import {groupBy} from '../groupBy';

const LOSSES = ['lost', 'written_off'] as const;

/** Goods that were loaded and not delivered, van by van. */
export function VanList() {
  const t = useStrings('outstanding');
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

  const options = [
    {value: false, label: tr('cameBack.waiting')},
    {value: true, label: tr('cameBack.settled')},
  ];
  return (
    <>
      <Chips label={tr('cameBack.label')} options={options} value={settled} onChange={setSettled} />
      <PagedList
        source={{...goods, items: vans}}
        empty={{
          icon: 'local-shipping',
          title: settled ? tr('cameBack.none') : t('empty.vanItems'),
          hint: t('empty.vanItemsHint'),
        }}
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
                      <Button
                        key={loss}
                        variant="outline"
                        label={t(`van.${loss}`)}
                        aria-label={`${t(`van.${loss}`)}: ${item.name}`}
                        onPress={() => takeOut(item, loss)}
                      />
                    ))}
                    <Button
                      grow
                      label={t('van.shelved')}
                      aria-label={`${t('van.shelved')}: ${item.name}`}
                      busy={settle.isPending && settle.variables.params.id === item.id}
                      onPress={() => settle.mutate({params: {id: item.id}, body: {outcome: 'shelved'}})}
                    />
                  </Row>
                )}
              </Fragment>
            ))}
          </Card>
        )}
      />
    </>
  );
}
