import {productionPlanSchema} from '@wdm/domain';
import {useState} from 'react';
import {Screen, toast} from '../../../components/common';
import {DateField, NumberField, SelectField, TextField, useForm, useLeaveGuard} from '../../../components/form';
import {Banner, Button} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {errorText} from '../../../i18n/errorText';
import {useAppNavigation} from '../../../navigation/routes';
import {useApiMutation, useApiQuery} from '../../../services/queries';
import {scaledTo, type NamedProduct} from '../materialLines';
import {lastRunOf, withLastRun, type PlanValues} from '../planValues';
import {ManagerNameField} from './ManagerNameField';
import {MaterialFields} from './MaterialFields';
import {ProductSheet} from './ProductSheet';

interface PlanFormProps {
  title: string;
  initialValues: PlanValues;
  /** The order being edited, if any. */
  runId?: string;
}

export function PlanForm({title, initialValues, runId}: PlanFormProps) {
  const t = useStrings('production');
  const shared = useStrings('common');
  const navigation = useAppNavigation();
  const [picking, setPicking] = useState(false);
  const stored = useApiQuery('getProductionOrder', {params: {id: runId ?? ''}}, {enabled: Boolean(runId)}).data;
  const create = useApiMutation('createProductionOrder');
  const update = useApiMutation('updateProductionOrder');

  const form = useForm({
    schema: productionPlanSchema,
    initialValues,
    toInput: values => ({...values, productId: values.product?.productId ?? ''}),
    onSubmit: async (body, was) => {
      const saved = await (runId
        ? update.mutateAsync({params: {id: runId}, body: {...body, was}})
        : create.mutateAsync({body}));
      toast.success(t('saved', {code: saved.code}));
      release();
      if (runId) navigation.goBack();
      else navigation.replace('ProductionOrder', {runId: saved.id});
    },
  });
  const release = useLeaveGuard(form.dirty);
  const {product, materials, proposedFrom} = form.values;

  async function choose(chosen: NamedProduct) {
    if (chosen.productId === product?.productId) return;
    if (materials.some(line => line.productId === chosen.productId))
      toast.info(t('noLongerMaterial', {name: chosen.name}));
    form.setValues(values => withLastRun({...values, product: chosen}, null));
    try {
      const lastRun = await lastRunOf(chosen.productId);
      form.setValues(values => (values.product === chosen ? withLastRun(values, lastRun) : values));
    } catch (error) {
      toast.warning(errorText(error));
    }
  }

  const save = (
    <Button large label={runId ? shared('save') : t('saveDraft')} busy={form.isSubmitting} onPress={form.submit} />
  );
  return (
    <Screen scroll title={title} subtitle={stored?.code} footer={save}>
      <SelectField
        label={t('product')}
        text={product?.name}
        placeholder={t('chooseProduct')}
        error={form.errorOf('productId')}
        disabled={stored && stored.status !== 'draft'}
        onPress={() => setPicking(true)}
      />
      <NumberField
        {...form.field('plannedQty')}
        label={t('plannedQty')}
        suffix={product?.unit}
        wholeUnits={product?.wholeUnits}
        selectTextOnFocus
        onChange={plannedQty =>
          form.setValues(values => ({...values, plannedQty, materials: scaledTo(plannedQty, values.materials)}))
        }
      />
      <DateField {...form.field('dueDate')} label={t('dueDate')} />
      <ManagerNameField {...form.field('managerName')} />
      <TextField {...form.field('notes')} label={t('notes')} multiline />
      {proposedFrom && proposedFrom.archivedMaterials.length > 0 && (
        <Banner
          kind="info"
          icon="archive"
          text={t('archivedLeftOut', {names: proposedFrom.archivedMaterials.join(', ')})}
        />
      )}
      <MaterialFields
        title={t('materials')}
        hint={
          proposedFrom
            ? t('materialsScaled', {code: proposedFrom.code})
            : t(materials.some(line => line.base) ? 'materialsFollow' : 'materialsOptional')
        }
        outputId={product?.productId}
        lines={materials}
        onChange={form.field('materials').onChange}
        errorOf={form.errorOf}
      />
      {picking && <ProductSheet title={t('chooseProduct')} onPick={choose} onClose={() => setPicking(false)} />}
    </Screen>
  );
}
