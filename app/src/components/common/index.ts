export * from './ActionSheet';
export {confirm, confirmDiscard} from './confirm';
export * from './PagedList';
export {Screen, ScreenBody} from './Screen';
export {Sheet} from './Sheet';
export * from './States';
export {toast} from './toast';
