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
  /** Code and manager as searches compare them. */
  search: string;
  finishedAt: string | null;
  finishedDay: string | null;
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
}

declare module '../../db/tables' {
  interface Tables {
    production_orders: ProductionOrderRow;
    production_materials: ProductionMaterialRow;
    production_events: ProductionEventRow;
  }
}
