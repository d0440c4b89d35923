export {recordCounts, shelvesAt} from './counts';
export {type Movement, moveStock} from './ledger';
export {holdStock, type StockFigures, stockFigures} from './levels';
export {expectBack, handOver, keepLoaded, loadGoods} from './loads';
export {settleVanItems} from './vanItems';
