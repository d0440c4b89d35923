import {abs, parseQty, productionResultSchema, type ProductionOrder} from '@wdm/domain';
import {confirm, Loaded, Screen, toast} from '../../../components/common';
import {NumberField, useForm, useLeaveGuard} from '../../../components/form';
import {Button, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation, useParams} from '../../../navigation/routes';
import {callApi} from '../../../services/api';
import {useApiMutation, useFormStart} from '../../../services/queries';
import {useFormat} from '../../../store/settings';
import {MaterialFields} from '../components/MaterialFields';
import type {MaterialLine} from '../materialLines';

/** Half the plan too much or too little is more likely a slip of the finger, and a finish cannot be undone. */
const isFarOffPlan = (made: string, planned: string) =>
  abs(parseQty(made) - parseQty(planned)) * 2n > parseQty(planned);

function FinishForm({order}: {order: ProductionOrder}) {
  const t = useStrings('production');
  const format = useFormat();
  const navigation = useAppNavigation();
  const complete = useApiMutation('completeProductionOrder');
  const planned = format.qty(order.plannedQty, order.unit);
  const materials: MaterialLine[] = order.materials.map(({productId, name, unit, qty}) => ({
    productId,
    name,
    unit,
    qty,
  }));

  const form = useForm({
    schema: productionResultSchema,
    initialValues: {producedQty: order.plannedQty, materials},
    onSubmit: async body => {
      const made = format.qty(body.producedQty, order.unit);
      const question = {title: t('farOffPlan', {made, planned}), confirmLabel: t('finishAndStock')};
      if (isFarOffPlan(body.producedQty, order.plannedQty) && !(await confirm(question))) return;
      await complete.mutateAsync({params: {id: order.id}, body});
      toast.success(t('finished', {code: order.code, qty: made}));
      release();
      navigation.goBack();
    },
  });
  const release = useLeaveGuard(form.dirty);

  return (
    <Screen
      scroll
      title={t('finish')}
      subtitle={`${order.code} · ${order.name}`}
      footer={<Button large icon="check" label={t('finishAndStock')} busy={form.isSubmitting} onPress={form.submit} />}>
      <Text size="small" tone="muted">
        {t('finishHint')}
      </Text>
      <NumberField
        {...form.field('producedQty')}
        large
        selectTextOnFocus
        label={t('made')}
        hint={t('planned', {qty: planned})}
        suffix={order.unit}
      />
      <MaterialFields
        title={t('materialsUsed')}
        outputId={order.productId}
        lines={form.values.materials}
        onChange={form.field('materials').onChange}
        errorOf={form.errorOf}
        isRemovable={line => !materials.some(({productId}) => productId === line.productId)}
      />
    </Screen>
  );
}

export function FinishProductionScreen() {
  const t = useStrings('production');
  const {runId} = useParams<'FinishProduction'>();
  const query = useFormStart(() => callApi('getProductionOrder', {params: {id: runId}}));
  if (query.data) return <FinishForm order={query.data} />;
  return (
    <Screen title={t('finish')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
