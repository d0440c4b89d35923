import {routeGroups, type Routes} from './routeGroups';

export const routes: Routes = Object.assign({}, ...routeGroups.map(group => group()));
