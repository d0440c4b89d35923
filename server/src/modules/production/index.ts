export {readMaterials} from './materials';
export {restateRun} from './restateRun';
export {
  createProductionOrder,
  deleteProductionOrder,
  markRunDone,
  productionCode,
  startProductionOrder,
  updateProductionOrder,
} from './steps';
export {lastRunOf, recentManagerNames} from './suggestions';
export type {ProductionOrderRow} from './tables';
