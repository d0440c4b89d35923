export {costBefore, COSTED_DELIVERIES, presentCost} from './costs';
export {recordCounts, shelvesAt} from './counts';
export {AVAILABLE, availableStock, HAS_FLAG, ON_HAND, ON_SHELF, shelfStock, stockFigures} from './figures';
export {type Movement, moveStock} from './ledger';
export {holdStock} from './levels';
export {deliveryOf, expectBack, handOver, keepLoaded, loadGoods} from './loads';
export {recost, runMovementsSince, THE_BEGINNING, workOutCosts} from './recost';
export {loadingTimes, recountTrips, reload, resettleVanItem} from './recounts';
export {settleVanItems} from './vanItems';
