import type {ProductionEventKind, ProductionStatus} from '@wdm/domain';

export interface ProductionOrderRow {
  id: string;
  code: string;
  productId: string;
  plannedQty: bigint;
  producedQty: bigint | null;
  dueDate: string;
  managerName: string;
  status: ProductionStatus;
  notes: string;
  subject: string;
  finishedAt: string | null;
  finishedDay: string | null;
}

/** Each pair of a product and a manager's name that has had a run. A search reads these few, and not every run. */
export interface ProductionSubjectRow {
  subject: string;
  productId: string;
  /** As searches compare it. */
  manager: string;
}

export interface ProductionMaterialRow {
  productionOrderId: string;
  productId: string;
  position: bigint;
  /** As planned: 0 for a material first named at the finish. */
  qty: bigint;
  usedQty: bigint | null;
}

export interface ProductionEventRow {
  id: string;
  productionOrderId: string;
  kind: ProductionEventKind;
  userId: string;
  at: string;
  reason: string | null;
  /** JSON of each corrected figure, old and new. */
  changes: string | null;
}

declare module '../../db/tables' {
  interface Tables {
    production_orders: ProductionOrderRow;
    production_subjects: ProductionSubjectRow;
    production_materials: ProductionMaterialRow;
    production_events: ProductionEventRow;
  }
}
