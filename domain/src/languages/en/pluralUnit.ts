// A unit is the business's own text, in any language, so only these English words are changed.
const ADDS_S =
  /^(bag|bale|barrel|bottle|bucket|bundle|can|carton|case|crate|drum|jar|keg|litre|liter|pack|packet|pallet|piece|roll|sack|tin|tray|tub|tube|unit)$/;
const ADDS_ES = /^(box|bunch|pouch)$/;

export function pluralUnit(unit: string): string {
  if (ADDS_S.test(unit)) return `${unit}s`;
  return ADDS_ES.test(unit) ? `${unit}es` : unit;
}
