import {idField, routes, type Order} from '@wdm/domain';
import {useRef} from 'react';
import {confirm, toast} from '../../../components/common';
import {useForm, useLeaveGuard} from '../../../components/form';
import {useStrings} from '../../../i18n';
import {errorText} from '../../../i18n/errorText';
import {useAppNavigation} from '../../../navigation/routes';
import type {ApiError} from '../../../services/ApiError';
import {useApiMutation, useApiQuery} from '../../../services/queries';
import {toLineInput, type FormLine} from './formValues';
import {frozenPrices, repriced, type FormStart} from './loadValues';

const schema = routes.createOrder.body.extend({partyId: idField});

export function useOrderForm({type, values: initialValues, order}: FormStart) {
  const t = useStrings('orderForm');
  const navigation = useAppNavigation();
  const amending = order !== undefined && order.status !== 'draft';
  const isLoaded = amending && order.checkedAt !== null;
  const asDraft = useRef(false);
  const overLimitApproved = useRef(false);
  const showError = (error: unknown) => toast.error(errorText(error));

  const outcome = {
    onSuccess: (saved: Order) => {
      release();
      if (order) navigation.goBack();
      else navigation.replace('Order', {orderId: saved.id});
      const placed = amending ? 'amended' : 'placed';
      toast.success(t(`done.${saved.status === 'draft' ? 'draft' : placed}`, {code: saved.code}));
    },
    onError: (error: ApiError) => {
      if (error.code === 'over_credit_limit') return void offerApproval(error);
      showError(error);
      if (error.code === 'date_in_past') form.setFieldError('dueDate', errorText(error));
      if (error.code === 'price_changed') reprice(form.values.partyId).catch(showError);
    },
  };
  const create = useApiMutation('createOrder', outcome);
  const editDraft = useApiMutation('editDraft', outcome);
  const amend = useApiMutation('amendOrder', outcome);

  const form = useForm({
    schema,
    initialValues,
    toInput: ({partyId, dueDate, note, lines}) => ({
      partyId,
      note,
      dueDate: dueDate || undefined,
      lines: lines.map(toLineInput),
    }),
    onSubmit: ({partyId, ...content}) => {
      const draft = asDraft.current;
      if (!order) return create.mutateAsync({body: {...content, type, partyId, draft}});
      const {id, revision} = order;
      const lines = content.lines.map((line, index) =>
        isLoaded ? {...line, qtyCounted: loadOf(index) ?? line.qty} : line,
      );
      if (amending)
        return amend.mutateAsync({params: {id}, body: {lines, revision, approveOverLimit: overLimitApproved.current}});
      return editDraft.mutateAsync({params: {id}, body: {...content, draft, revision}});
    },
  });
  const release = useLeaveGuard(form.dirty);
  const customerId = type === 'sales' ? form.values.partyId : '';
  // Not while saving: the order would be counted against the credit twice.
  const guide = useApiQuery(
    'getOrderGuide',
    {params: {id: customerId}},
    {enabled: customerId !== '' && !form.isSubmitting},
  ).data;
  const hasUnaddedLine = useRef(false);

  const loadOf = (index: number): string | undefined => form.values.lines[index]?.loaded;

  async function offerApproval(refusal: ApiError): Promise<void> {
    const approved = await confirm({title: errorText(refusal), confirmLabel: t('approveAndSave')});
    overLimitApproved.current = approved;
    // It covers these lines only, so a save that failed must ask again.
    if (approved) await form.submitForm().finally(() => (overLimitApproved.current = false));
  }

  // Scans are answered out of step with rendering, so each change starts from the latest lines.
  function changeLines(change: (lines: FormLine[]) => FormLine[]) {
    const frozen = amending ? frozenPrices(order) : undefined;
    const priced = (line: FormLine) => ({...line, ...frozen?.get(line.productId)});
    return form.setValues(values => ({...values, lines: change(values.lines).map(priced)}));
  }

  async function reprice(partyId: string) {
    const prices = new Map(
      (await repriced(form.values.lines, partyId)).map(line => [
        line.id,
        {listPrice: line.listPrice, taxRate: line.taxRate, wholeUnits: line.wholeUnits},
      ]),
    );
    await changeLines(lines => lines.map(line => ({...line, ...prices.get(line.id)})));
  }

  async function chooseParty({id, name}: {id: string; name: string}) {
    try {
      await reprice(id);
      await form.setValues(values => ({...values, partyId: id, partyName: name}));
    } catch (error) {
      showError(error);
    }
  }

  function send({draft}: {draft: boolean}) {
    if (hasUnaddedLine.current) return toast.warning(t('quick.unadded'));
    asDraft.current = draft;
    form.submit();
  }

  const outdated = (amend.error ?? editDraft.error)?.code === 'order_changed';
  return {form, type, order, amending, isLoaded, outdated, guide, hasUnaddedLine, changeLines, chooseParty, send};
}

export type OrderFormState = ReturnType<typeof useOrderForm>;
