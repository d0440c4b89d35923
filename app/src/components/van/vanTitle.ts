import type {VanSummary} from '@wdm/domain';
import {translate} from '../../i18n';

export const vanTitle = ({roundName, driverName}: Pick<VanSummary, 'roundName' | 'driverName'>): string =>
  [roundName, driverName].filter(Boolean).join(' · ') || translate('vans', 'noVan');

export const sumOver = (
  vans: readonly VanSummary[],
  figure: 'orderCount' | 'ordersLoaded' | 'stopCount' | 'stopsDone',
) => vans.reduce((total, van) => total + van[figure], 0);
