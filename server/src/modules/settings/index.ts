export {readSettings, saveSettings} from './settings';
