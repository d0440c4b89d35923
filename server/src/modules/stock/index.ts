export {holdStock, type Movement, moveStock} from './ledger';
