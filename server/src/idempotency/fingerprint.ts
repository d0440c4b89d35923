import {hash as checksum} from 'node:crypto';
import type {Actor} from '../context';
import {asFirstReleaseRead} from './firstReleaseBodies';

/** A write as it was sent. What a schema makes of it can change with an upgrade. */
export interface Content {
  route: string;
  params: unknown;
  body: unknown;
  image?: Buffer;
}

const hash = (text: string, image?: Buffer) =>
  checksum('sha256', image ? Buffer.concat([Buffer.from(text), image]) : text, 'base64url');

// Deeper than any body that a route takes. It keeps a body of nothing but brackets from overflowing the stack.
const MAX_DEPTH = 12;

function withSortedFields(value: unknown, depth = 0): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (depth === MAX_DEPTH) return null;
  if (Array.isArray(value)) return value.map(item => withSortedFields(item, depth + 1));
  const fields = Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1));
  return Object.fromEntries(fields.map(([name, field]) => [name, withSortedFields(field, depth + 1)]));
}

/** After a change of role or company, an old answer may no longer be this user's to read. */
export const accessPrefix = ({role, partyId}: Actor): string => `${hash(`${role} ${partyId}`).slice(0, 11)}.`;

export const fingerprintOf = (user: Actor, {image, ...parts}: Content): string =>
  accessPrefix(user) + hash(JSON.stringify(withSortedFields(parts)), image).slice(0, 22);

/** The first release took its fingerprints after parsing. */
export function firstReleaseFingerprint({role, partyId}: Actor, {route, params, body, image}: Content): string {
  const parts = {route, params: route.includes(':') ? params : undefined, body: asFirstReleaseRead(route, body)};
  return hash(JSON.stringify([role, partyId, parts]), image);
}
