import {searchText} from '@wdm/domain';
import {sql, type SqlBool} from 'kysely';
import type {Slots} from './prepared';

// Unfolding can make text many times longer, and both an index entry and a cursor have a limit.
const MAX_SEARCH_LENGTH = 400;

export const searchColumn = (...parts: string[]): string => searchText(parts.join(' ')).slice(0, MAX_SEARCH_LENGTH);

/** Each word is one condition, and SQLite nests at most 1,000 of them. */
const MAX_WORDS = 40;

export const wordPatterns = (q = ''): string[] =>
  [...new Set(searchText(q).split(' '))].slice(0, MAX_WORDS).map(word => `%${word.replace(/[!%_]/g, '!$&')}%`);

export function matchesPatterns(column: string, patterns: string[] | Slots<string[]>) {
  const tests = patterns.map(pattern => sql`${sql.ref(column)} like ${pattern} escape '!'`);
  return sql<SqlBool>`(${sql.join(tests, sql` and `)})`;
}

/** True where a search column holds every word of `q`, in any order. */
export const matchesWords = (column: string, q?: string) => matchesPatterns(column, wordPatterns(q));
