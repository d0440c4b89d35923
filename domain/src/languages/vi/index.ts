import type {Language} from '../types';

export const vi: Language = {
  name: 'Tiếng Việt',
  intlLocale: 'vi-VN',
  marks: {point: ',', group: '.'},
  symbolFirst: false,
  pluralUnit: unit => unit,
  loadAppWords: () => import('./app'),
};
