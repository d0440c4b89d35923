export function gs1CheckDigit(digits: string): number {
  let total = 0;
  for (let place = 0; place < digits.length; place++) {
    total += Number(digits[digits.length - 1 - place]) * (place % 2 === 0 ? 3 : 1);
  }
  return (10 - (total % 10)) % 10;
}

/** The 14-digit form of an EAN-8, UPC-A, EAN-13 or GTIN-14, or null when its length or check digit is wrong. */
export function toGtin(code: string): string | null {
  if (!/^(\d{8}|\d{12,14})$/.test(code)) return null;
  return gs1CheckDigit(code.slice(0, -1)) === Number(code.slice(-1)) ? code.padStart(14, '0') : null;
}

/** UPC-E is a UPC-A with a run of zeros left out; its seventh digit says where. */
function expandUpcE(code: string): string {
  const place = Number(code[6]);
  const check = code.slice(7);
  if (place <= 2) return `${code.slice(0, 3)}${place}0000${code.slice(3, 6)}${check}`;
  if (place <= 4) return `${code.slice(0, place + 1)}00000${code.slice(place + 1, 6)}${check}`;
  return `${code.slice(0, 6)}0000${place}${check}`;
}

/**
 * The GTINs that a row of digits can be, the likeliest first. Eight digits may be EAN-8 or UPC-E; an EAN-8 that
 * starts with 0 is for use inside one company, so there UPC-E leads.
 */
export function gtinReadings(code: string): string[] {
  const asWritten = toGtin(code);
  const asUpcE = /^[01]\d{7}$/.test(code) ? toGtin(expandUpcE(code)) : null;
  return (code.startsWith('0') ? [asUpcE, asWritten] : [asWritten, asUpcE]).filter(gtin => gtin !== null);
}
