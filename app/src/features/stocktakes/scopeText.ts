import type {Stocktake} from '@wdm/domain';
import type {Translate} from '../../i18n';

export const scopeText = ({categoryName, shelf}: Stocktake, t: Translate<'stocktakes'>): string =>
  [categoryName, shelf && t('shelves', {shelf})].filter(Boolean).join(' · ') || t('scope.all');
