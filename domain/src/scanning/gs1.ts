import {toGtin} from './gtin';
import {weightOf, type Weight} from './weight';

/** What a GS1 label says about the goods. Lots, dates and prices are stepped over. */
export interface Gs1Label {
  gtin: string;
  /** AI 30 or 37. */
  count: bigint | null;
  /** AI 310n and 320n. A label may state both. */
  netWeights: Weight[];
}

/** FNC1, as scanners send it. */
export const GROUP_SEPARATOR = '\u001d';

const NET_WEIGHTS = [
  ['310', 'kg'],
  ['320', 'lb'],
] as const;

/** The length of an element, identifier included, where GS1 fixes it. Every other element runs to a separator. */
function fixedLength(prefix: number): number | null {
  if (prefix === 0) return 20;
  if (prefix <= 3 || prefix === 41) return 16;
  if (prefix === 4) return 18;
  if (prefix >= 11 && prefix <= 19) return 8;
  if (prefix === 20) return 4;
  return prefix >= 31 && prefix <= 36 ? 10 : null;
}

/** Cuts a scanned string into elements, each an identifier followed by its value. */
function splitElements(text: string): string[] | null {
  const elements: string[] = [];
  for (let rest of text.split(GROUP_SEPARATOR)) {
    while (rest !== '') {
      if (!/^\d\d/.test(rest)) return null;
      const length = fixedLength(Number(rest.slice(0, 2))) ?? rest.length;
      if (rest.length < length) return null;
      elements.push(rest.slice(0, length));
      rest = rest.slice(length);
    }
  }
  return elements;
}

/** `(01)…(3103)…`, as printed under the bars and as some decoders report it. */
const bracketedElements = (text: string): string[] =>
  text.split(/(?=\(\d{2,4}\))/).map(element =>
    element
      .replace(/^\((\d{2,4})\)/, '$1')
      .replaceAll(GROUP_SEPARATOR, '')
      .replace(/\s/g, ''),
  );

/** GS1 Digital Link: `https://host/any/path/01/<gtin>/10/<lot>?3103=<weight>`. The link is never opened. */
function linkElements(link: string): string[] | null {
  const [, path = '', query = ''] = /^https?:\/\/[^/?#]+([^?#]*)(?:\?([^#]*))?/i.exec(link) ?? [];
  const key = /\/(0[01])\/(\d+)(?:\/\d{2,4}\/[^/]+)*\/?$/.exec(path);
  if (!key) return null;
  const attributes = query.split(/[&;]/).filter(pair => /^\d{2,4}=/.test(pair));
  return [`${key[1]}${key[2]}`, ...attributes.map(pair => pair.replace('=', ''))];
}

function elementsOf(text: string): string[] | null {
  if (/^https?:/i.test(text)) return linkElements(text);
  return /^\(\d{2,4}\)/.test(text) ? bracketedElements(text) : splitElements(text);
}

/** Null unless the text is a GS1 label with a valid GTIN and well-formed quantities. */
export function readGs1Label(text: string): Gs1Label | null {
  const elements = elementsOf(text) ?? [];
  const valueOf = (identifier: string) =>
    elements.find(element => element.startsWith(identifier))?.slice(identifier.length);

  // A pallet label has no GTIN of its own: AI 02 names what is on it, and AI 37 how many.
  const gtin = toGtin(valueOf('01') ?? valueOf('02') ?? '');
  const count = valueOf('37') ?? valueOf('30');
  if (gtin === null) return null;
  if (count !== undefined && !/^\d{1,8}$/.test(count)) return null;

  const netWeights: Weight[] = [];
  for (const [identifier, unit] of NET_WEIGHTS) {
    const stated = valueOf(identifier);
    if (stated === undefined) continue;
    if (!/^[0-5]\d{6}$/.test(stated)) return null;
    netWeights.push(weightOf(stated.slice(1), Number(stated[0]), unit));
  }
  return {gtin, count: count === undefined ? null : BigInt(count), netWeights};
}
