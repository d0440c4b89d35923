export {costBefore, COSTED_DELIVERIES, presentCost} from './costs';
export {recordCounts, shelvesAt} from './counts';
export {HAS_FLAG, ON_HAND, ON_SHELF, soldOutAmong} from './flags';
export {type Movement, moveStock} from './ledger';
export {holdStock, onShelfOf, stockFigures, type StockFigures} from './levels';
export {deliveryOf, expectBack, handOver, keepLoaded, loadGoods} from './loads';
export {recost, runMovementsSince, THE_BEGINNING, workOutCosts} from './recost';
export {loadingTimes, recountTrips, reload, resettleVanItem} from './recounts';
export {settleVanItems} from './vanItems';
