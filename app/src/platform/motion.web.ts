// Nothing else in the web build needs Reanimated, which would add 130 kB to the first load.
const preference = window.matchMedia('(prefers-reduced-motion: reduce)');

export const useReducedMotion = () => preference.matches;
