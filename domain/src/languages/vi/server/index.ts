export {notices} from './notices';
export {sheets} from './sheets';
