import './src/platform/pluralRules';
import {registerRootComponent} from 'expo';
import {App} from './src/App';
import './src/atStart';

registerRootComponent(App);
