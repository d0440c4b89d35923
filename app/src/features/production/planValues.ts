import {localNumber, type Day, type LastProductionRun} from '@wdm/domain';
import {toast} from '../../components/common';
import {currentLocale, translate} from '../../i18n';
import {callApi} from '../../services/api';
import {inProportionTo, named, scaledTo, type MaterialLine, type NamedProduct} from './materialLines';

export interface PlanValues {
  product: NamedProduct | null;
  plannedQty: string;
  dueDate: Day;
  managerName: string;
  notes: string;
  materials: MaterialLine[];
  /** The run that the materials were proposed from. */
  proposedFrom: LastProductionRun | null;
}

export async function lastRunOf(productId: string): Promise<LastProductionRun | null> {
  return (await callApi('productionSuggestions', {query: {productId}})).lastRun;
}

/** Proposes the last run's materials, and its quantity if none is given. Materials that were typed or saved stay. */
export function withLastRun(values: PlanValues, lastRun: LastProductionRun | null): PlanValues {
  const typed = values.materials.filter(line => !line.proposed && line.productId !== values.product?.productId);
  const isTyped = new Set(typed.map(line => line.productId));
  const proposed = lastRun
    ? inProportionTo(lastRun.producedQty, lastRun.materials).map(line => ({...line, proposed: true}))
    : [];
  const plannedQty = values.plannedQty || (lastRun?.producedQty ?? '');
  return {
    ...values,
    plannedQty,
    materials: scaledTo(plannedQty, [...proposed.filter(line => !isTyped.has(line.productId)), ...typed]),
    proposedFrom: lastRun && proposed.length + lastRun.archivedMaterials.length > 0 ? lastRun : null,
  };
}

async function storedPlan(id: string): Promise<PlanValues> {
  const order = await callApi('getProductionOrder', {params: {id}});
  const {plannedQty, dueDate, managerName, notes} = order;
  const materials = inProportionTo(plannedQty, order.materials);
  return {product: named(order), plannedQty, dueDate, managerName, notes, materials, proposedFrom: null};
}

/** From a stored order, from a product that is running low, or empty. */
export async function loadPlan(from: {runId?: string; productId?: string}, dueDate: Day): Promise<PlanValues> {
  if (from.runId) return storedPlan(from.runId);
  const empty = {product: null, plannedQty: '', dueDate, managerName: '', notes: '', materials: [], proposedFrom: null};
  const {productId} = from;
  if (!productId) return empty;
  const [product, proposals, lastRun] = await Promise.all([
    callApi('getProduct', {params: {id: productId}}),
    callApi('listStockProposals', {query: {productId}}),
    lastRunOf(productId),
  ]);
  const plannedQty = proposals.items[0]?.qty ?? '';
  const plan = withLastRun({...empty, product: named({...product, productId}), plannedQty}, lastRun);
  if (plannedQty || product.inProduction === '0') return plan;
  toast.warning(translate('production', 'alreadyPlanned', {qty: localNumber(product.inProduction, currentLocale())}));
  return {...plan, plannedQty: ''};
}
