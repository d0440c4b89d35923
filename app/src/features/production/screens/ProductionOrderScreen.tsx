import {productionAllows, type ProductionOrder} from '@wdm/domain';
import {useState} from 'react';
import {ActionSheet, confirm, Loaded, Screen, toast, type SheetAction} from '../../../components/common';
import {Button, IconButton, Remark} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation, useParams} from '../../../navigation/routes';
import {useDownload} from '../../../services/downloads';
import {useApiMutation, useApiQuery} from '../../../services/queries';
import {useFormat} from '../../../store/settings';
import {RunCorrection} from '../components/RunCorrection';
import {isShort, RunDetails} from '../components/RunDetails';

function StartButton({order}: {order: ProductionOrder}) {
  const t = useStrings('production');
  const format = useFormat();
  const start = useApiMutation('startProductionOrder');
  const short = order.materials.filter(isShort);
  const warning = t('shortages', {count: short.length});

  async function askAndStart() {
    const message = short
      .slice(0, 10)
      .map(({name, shortQty, unit}) => `${name}: ${t('short', {qty: format.qty(shortQty, unit)})}`)
      .join('\n');
    if (short.length > 0 && !(await confirm({title: warning, message, confirmLabel: t('startAnyway')}))) return;
    start.mutate({params: {id: order.id}});
  }
  return (
    <>
      {short.length > 0 && <Remark icon="warning" tone="warning" text={warning} />}
      <Button large icon="play-arrow" label={t('start')} busy={start.isPending} onPress={askAndStart} />
    </>
  );
}

function RunMenu({order}: {order: ProductionOrder}) {
  const t = useStrings('production');
  const shared = useStrings('common');
  const navigation = useAppNavigation();
  const tr = useStrings('corrections');
  const [sheet, setSheet] = useState<'more' | 'correct' | null>(null);
  const close = () => setSheet(null);
  const {id, code, status} = order;
  const slip = useDownload('productionSlip');
  const remove = useApiMutation('deleteProductionOrder', {
    onSuccess: () => {
      toast.success(t('deleted', {code}));
      navigation.goBack();
    },
  });

  async function askAndDelete() {
    const question = {title: t('deleteTitle', {code}), message: t('deleteMessage'), confirmLabel: shared('delete')};
    if (await confirm({...question, danger: true})) remove.mutate({params: {id}});
  }

  const actions: SheetAction[] = [{label: t('slip'), icon: 'print', onPress: () => slip.mutate({params: {id}})}];
  if (productionAllows(status, 'edit')) {
    actions.unshift({
      label: shared('edit'),
      icon: 'edit',
      onPress: () => navigation.navigate('ProductionForm', {runId: id}),
    });
  }
  if (status === 'done') actions.push({label: tr('correct'), icon: 'edit', onPress: () => setSheet('correct')});
  if (productionAllows(status, 'delete')) {
    actions.push({label: t('deleteDraft'), icon: 'delete', danger: true, onPress: askAndDelete});
  }
  return (
    <>
      <IconButton icon="more-vert" label={t('more')} onPress={() => setSheet('more')} />
      {sheet === 'more' && <ActionSheet title={code} actions={actions} onClose={close} />}
      {sheet === 'correct' && <RunCorrection run={order} onClose={close} />}
    </>
  );
}

export function ProductionOrderScreen() {
  const t = useStrings('production');
  const navigation = useAppNavigation();
  const {runId} = useParams<'ProductionOrder'>();
  const query = useApiQuery('getProductionOrder', {params: {id: runId}});
  const order = query.error?.status === 404 ? undefined : query.data;

  function nextAction(shown: ProductionOrder) {
    if (productionAllows(shown.status, 'start')) return <StartButton order={shown} />;
    if (!productionAllows(shown.status, 'complete')) return null;
    return (
      <Button large icon="check" label={t('finish')} onPress={() => navigation.navigate('FinishProduction', {runId})} />
    );
  }

  return (
    <Screen
      scroll
      title={t('order')}
      subtitle={order && `${order.code} · ${t(`status.${order.status}`)}`}
      headerRight={order && <RunMenu order={order} />}
      footer={order && nextAction(order)}
      onRefresh={query.refetch}>
      <Loaded query={query}>{loaded => <RunDetails order={loaded} />}</Loaded>
    </Screen>
  );
}
