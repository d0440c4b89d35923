import fs from 'node:fs';
import {BlockList, isIP} from 'node:net';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {z} from 'zod';
import type {StoreLocation} from './db/store';
import {Refusal} from './refusal';

type Env = Record<string, string | undefined>;

const addressOrRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'expected IP addresses or ranges');

const variables = z.object({
  WDM_DATA_DIR: z.string().default('data'),
  WDM_BACKUP_DIR: z.string().optional(),
  WDM_DATABASE_URL: z.url({protocol: /^postgres(ql)?$/, error: 'expected postgres://…'}).optional(),
  WDM_HOST: z.string().default('127.0.0.1'),
  WDM_PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  WDM_RATE_LIMIT: z.coerce.number().int().min(1).default(1200),
  WDM_TLS_CERT: z.string().optional(),
  WDM_TLS_KEY: z.string().optional(),
  WDM_TLS_PROXY: z
    .string()
    .transform(list => list.split(',').map(address => address.trim()))
    .pipe(z.array(addressOrRange))
    .optional(),
  WDM_LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  WDM_OLDEST_APP: z
    .string()
    .regex(/^\d{1,3}\.\d{1,3}\.\d{1,3}$/, 'expected a version such as 1.2.0')
    .default('0.1.0'),
  WDM_WEB_DIR: z.string().default(fileURLToPath(new URL('../../app/dist', import.meta.url))),
});

function readVariables(env: Env) {
  const {data, error} = variables.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (error) throw new Refusal(error.issues.map(issue => `${String(issue.path[0])}: ${issue.message}`).join('\n'));
  return data;
}

export interface StoreConfig {
  dataDir: string;
  backupDir: string;
  location: StoreLocation;
}

export const embeddedFile = (dataDir: string): string => path.join(dataDir, 'wdm.sqlite');

export function readStoreConfig(env: Env = process.env): StoreConfig {
  const {WDM_DATA_DIR, WDM_BACKUP_DIR, WDM_DATABASE_URL: url} = readVariables(env);
  const dataDir = path.resolve(WDM_DATA_DIR);
  return {
    dataDir,
    backupDir: path.resolve(dataDir, WDM_BACKUP_DIR ?? 'backups'),
    location: url ? {kind: 'postgres', url} : {kind: 'sqlite', file: embeddedFile(dataDir)},
  };
}

export interface HttpConfig {
  host: string;
  port: number;
  /** Requests a minute for each signed-in user. */
  rateLimit: number;
  tls?: {cert: Buffer; key: Buffer};
  /** The certificate of whoever signed `tls`, offered for phones to trust. */
  authority?: Buffer;
  /** The addresses of the proxies that end TLS. Only their forwarded headers are believed. */
  tlsProxy?: string[];
  logLevel: string;
  webDir: string;
  oldestApp: string;
}

export function isLoopback(host: string): boolean {
  const loopback = new BlockList();
  loopback.addSubnet('127.0.0.0', 8);
  loopback.addAddress('::1', 'ipv6');
  return host === 'localhost' || (isIP(host) !== 0 && loopback.check(host, isIP(host) === 6 ? 'ipv6' : 'ipv4'));
}

function readCertificate(certFile?: string, keyFile?: string): HttpConfig['tls'] {
  if (!certFile && !keyFile) return undefined;
  if (!certFile || !keyFile) throw new Refusal('Set both WDM_TLS_CERT and WDM_TLS_KEY, or neither.');
  return {cert: fs.readFileSync(certFile), key: fs.readFileSync(keyFile)};
}

export function readHttpConfig(env: Env = process.env): HttpConfig {
  const values = readVariables(env);
  const tls = readCertificate(values.WDM_TLS_CERT, values.WDM_TLS_KEY);
  if (!isLoopback(values.WDM_HOST) && !tls && !values.WDM_TLS_PROXY) {
    throw new Refusal(
      `Other machines can reach ${values.WDM_HOST}, so it needs encryption. ` +
        'Set WDM_TLS_CERT and WDM_TLS_KEY, or set WDM_TLS_PROXY to the address of a proxy that ends TLS.',
    );
  }
  return {
    host: values.WDM_HOST,
    port: values.WDM_PORT,
    rateLimit: values.WDM_RATE_LIMIT,
    tls,
    tlsProxy: values.WDM_TLS_PROXY,
    logLevel: values.WDM_LOG_LEVEL,
    webDir: path.resolve(values.WDM_WEB_DIR),
    oldestApp: values.WDM_OLDEST_APP,
  };
}
