/** Columns matched by hand, each written as `sku=Item no`. */
export const parseMatches = (matches: readonly string[] = []): Record<string, string> =>
  Object.fromEntries(
    matches.filter(Boolean).map(match => {
      const [name = '', ...heading] = match.split('=');
      return [name.trim(), heading.join('=').trim()];
    }),
  );
