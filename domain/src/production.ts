import type {Day} from './calendar';
import {divideRounded, max} from './decimal';
import {ONE_UNIT} from './wholeUnits';

export const PRODUCTION_STATUSES = ['draft', 'in_progress', 'done'] as const;
export type ProductionStatus = (typeof PRODUCTION_STATUSES)[number];

const ALLOWED_IN = {
  edit: ['draft', 'in_progress'],
  delete: ['draft'],
  start: ['draft'],
  complete: ['in_progress'],
} as const satisfies Record<string, readonly ProductionStatus[]>;

export type ProductionStep = keyof typeof ALLOWED_IN;

export const productionAllows = (status: ProductionStatus, step: ProductionStep): boolean =>
  (ALLOWED_IN[step] as readonly ProductionStatus[]).includes(status);

export const isProductionOverdue = (order: {status: ProductionStatus; dueDate: Day}, today: Day): boolean =>
  order.status !== 'done' && order.dueDate < today;

/** What making `output` takes of a material, if `baseOutput` takes `baseQty`. A pinch never rounds to nothing. */
export function scaleMaterial(baseQty: bigint, baseOutput: bigint, output: bigint, wholeUnits = false): bigint {
  if (baseQty === 0n || output === 0n) return 0n;
  const least = wholeUnits ? ONE_UNIT : 1n;
  return max(1n, divideRounded(baseQty * output, baseOutput * least)) * least;
}

/** How much of a need the available stock does not cover. */
export const materialShortage = (needed: bigint, available: bigint): bigint => max(0n, needed - max(0n, available));
