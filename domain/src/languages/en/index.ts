import type {Language} from '../types';
import {pluralUnit} from './pluralUnit';

export const en: Language = {
  name: 'English',
  // Dates put the day first, as most readers of English do.
  intlLocale: 'en-GB',
  paperDay: {day: 'numeric', month: 'short', year: 'numeric'},
  marks: {point: '.', group: ','},
  symbolFirst: true,
  pluralUnit,
  loadAppWords: () => import('./app'),
};
