export {insertUnbookedWork, settleUnbookedWork, type WorkContent, workOf} from './records';
export type {UnbookedWorkRow} from './tables';
