export const TEXT_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

/** Follows the browser's font size setting, which sizes in pixels would ignore. */
export const scaledText = (size: number, maxScale = Infinity): number => size * Math.min(TEXT_SCALE, maxScale);
