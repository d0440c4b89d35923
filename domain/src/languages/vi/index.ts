import type {Language} from '../types';

export const vi: Language = {
  name: 'Tiếng Việt',
  intlLocale: 'vi-VN',
  paperDay: {day: '2-digit', month: '2-digit', year: 'numeric'},
  marks: {point: ',', group: '.'},
  symbolFirst: false,
  pluralUnit: unit => unit,
  loadAppWords: () => import('./app'),
};
