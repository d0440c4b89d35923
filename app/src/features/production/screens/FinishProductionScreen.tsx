import {abs, isDoubtfulFigure, parseQty, productionResultSchema, type ProductionOrder} from '@wdm/domain';
import {useState} from 'react';
import {confirm, Loaded, Screen, toast} from '../../../components/common';
import {confirmLargeFigures, NumberField, useForm, useLeaveGuard} from '../../../components/form';
import {Banner, Button, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation, useParams} from '../../../navigation/routes';
import {callApi} from '../../../services/api';
import {ApiError} from '../../../services/ApiError';
import {useApiMutation, useFormStart} from '../../../services/queries';
import {useFormat} from '../../../store/settings';
import {MaterialFields} from '../components/MaterialFields';
import {named, type MaterialLine} from '../materialLines';

/** Half the plan too much or too little is likely a slip of the finger. Far more has a question of its own. */
function isOffPlan(made: bigint, planned: bigint): boolean {
  return abs(made - planned) * 2n > planned && !isDoubtfulFigure(made, planned);
}

const linesOf = (run: ProductionOrder): MaterialLine[] =>
  run.materials.map(material => ({...named(material), qty: material.qty}));

const plannedQtyOf = (run: ProductionOrder, {productId}: MaterialLine) =>
  run.materials.find(material => material.productId === productId)?.qty;

function FinishForm({opened}: {opened: ProductionOrder}) {
  const t = useStrings('production');
  const format = useFormat();
  const navigation = useAppNavigation();
  const [order, setOrder] = useState(opened);
  const complete = useApiMutation('completeProductionOrder');
  const planned = format.qty(order.plannedQty, order.unit);
  const materials = linesOf(order);

  const form = useForm({
    schema: productionResultSchema,
    initialValues: {producedQty: order.plannedQty, materials},
    onSubmit: async (body): Promise<void> => {
      const made = format.qty(body.producedQty, order.unit);
      const question = {title: t('farOffPlan', {made, planned}), confirmLabel: t('finishAndStock')};
      const figures = [
        {...order, qty: body.producedQty, expected: order.plannedQty},
        ...form.values.materials.map(line => ({...line, expected: plannedQtyOf(order, line) ?? '0'})),
      ];
      if (!(await confirmLargeFigures(figures, format))) return;
      if (isOffPlan(parseQty(body.producedQty), parseQty(order.plannedQty)) && !(await confirm(question))) return;
      const plannedMaterials = materials.map(({productId, qty}) => ({productId, qty}));
      await complete.mutateAsync({params: {id: order.id}, body: {...body, plannedMaterials}}).catch(followNewPlan);
      toast.success(t('finished', {code: order.code, qty: made}));
      release();
      navigation.goBack();
    },
  });
  const release = useLeaveGuard(form.dirty);

  /** Shows the plan as somebody else has left it, and keeps what was typed here. */
  async function followNewPlan(error: unknown): Promise<never> {
    if (error instanceof ApiError && error.code === 'edit_conflict') {
      const latest = await callApi('getProductionOrder', {params: {id: order.id}});
      const typed = form.values.materials.filter(line => line.qty !== plannedQtyOf(order, line));
      const merged = new Map([...linesOf(latest), ...typed].map(line => [line.productId, line]));
      setOrder(latest);
      form.setFieldValue('materials', [...merged.values()]);
    }
    throw error;
  }

  return (
    <Screen
      scroll
      title={t('finish')}
      subtitle={`${order.code} · ${order.name}`}
      footer={
        <>
          {order !== opened && <Banner kind="warning" text={t('planChanged')} />}
          <Button large icon="check" label={t('finishAndStock')} busy={form.isSubmitting} onPress={form.submit} />
        </>
      }>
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
        wholeUnits={order.wholeUnits}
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
  if (query.data) return <FinishForm opened={query.data} />;
  return (
    <Screen title={t('finish')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
