export {imports} from './imports';
export {notices} from './notices';
export {papers} from './papers';
export {sheets} from './sheets';
