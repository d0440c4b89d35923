import {isDoubtfulFigure, parseQty} from '@wdm/domain';
import {translate} from '../../i18n';
import type {Format} from '../../utils/format';
import {confirm} from '../common';

export interface Figure {
  name: string;
  unit: string;
  qty: string;
  expected: string;
}

const MOST_LISTED = 10;

/** Before a count, a receipt or a run is saved. True at once unless a figure is far above what was expected. */
export async function confirmLargeFigures(figures: readonly Figure[], format: Format): Promise<boolean> {
  const doubtful = figures.filter(({qty, expected}) => isDoubtfulFigure(parseQty(qty), parseQty(expected)));
  if (doubtful.length === 0) return true;
  const lines = doubtful
    .slice(0, MOST_LISTED)
    .map(({name, unit, qty, expected}) =>
      translate('forms', 'large.line', {name, qty: format.qty(qty, unit), expected: format.qty(expected, unit)}),
    );
  const more = doubtful.length - lines.length;
  return confirm({
    title: translate('forms', 'large.title', {count: doubtful.length}),
    message: [...lines, ...(more > 0 ? [translate('common', 'moreLines', {count: more})] : [])].join('\n'),
    confirmLabel: translate('forms', 'large.confirm'),
    cancelLabel: translate('forms', 'large.correct'),
  });
}
