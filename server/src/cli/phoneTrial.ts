import {X509Certificate} from 'node:crypto';
import fs from 'node:fs';
import {isIPv4} from 'node:net';
import os from 'node:os';
import path from 'node:path';
import {styleText} from 'node:util';
import {generate} from 'selfsigned';
import {renderUnicodeCompact} from 'uqr';
import {readHttpConfig, readStoreConfig, type HttpConfig} from '../config';
import {AUTHORITY_PATH} from '../http/webApp';
import {Refusal} from '../refusal';

// Likeliest first: a home or office router's range, then those that VPNs and containers also use.
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];
const IP_ADDRESS = 7;

/** Never a public address: a trial is for the room, not the internet. */
export function addressOnLocalNetwork(interfaces = os.networkInterfaces()): string | undefined {
  const addresses = Object.values(interfaces).flatMap(entries => entries?.map(entry => entry.address) ?? []);
  return PRIVATE_RANGES.flatMap(range => addresses.filter(address => range.test(address)))[0];
}

/** The authority's key is not kept, so a phone that trusts it trusts this one address and can never be shown another. */
async function issue(address: string) {
  const common = {keyType: 'ec', algorithm: 'sha256'} as const;
  const authority = await generate([{name: 'commonName', value: `Warehouse trial at ${address}`}], {
    ...common,
    extensions: [
      {name: 'basicConstraints', cA: true, critical: true},
      {name: 'keyUsage', keyCertSign: true, critical: true},
    ],
  });
  const server = await generate([{name: 'commonName', value: address}], {
    ...common,
    ca: {key: authority.private, cert: authority.cert},
    extensions: [
      {name: 'basicConstraints', cA: false, critical: true},
      {name: 'extKeyUsage', serverAuth: true},
      {name: 'subjectAltName', altNames: [{type: IP_ADDRESS, ip: address}]},
    ],
  });
  return {'authority.crt': authority.cert, 'key.pem': server.private, 'cert.pem': server.cert};
}

function stillServes(file: string, address: string): boolean {
  if (!fs.existsSync(file)) return false;
  const certificate = new X509Certificate(fs.readFileSync(file));
  return Boolean(certificate.checkIP(address)) && Date.parse(certificate.validTo) > Date.now();
}

/** Settings for HTTPS on the local network. The certificate is kept, so a phone has to trust it only once. */
export async function phoneTrialConfig(env = process.env): Promise<HttpConfig> {
  const address = env.WDM_HOST || addressOnLocalNetwork();
  if (!address || !isIPv4(address) || address === '0.0.0.0') {
    throw new Refusal("Set WDM_HOST to this computer's address on the phone's Wi-Fi, such as 192.168.1.20.");
  }
  const folder = path.join(readStoreConfig(env).dataDir, 'phone-trial');
  const file = (name: string) => path.join(folder, name);
  if (!stillServes(file('cert.pem'), address)) {
    fs.mkdirSync(folder, {recursive: true});
    for (const [name, text] of Object.entries(await issue(address))) fs.writeFileSync(file(name), text);
  }
  return {
    ...readHttpConfig({...env, WDM_HOST: address, WDM_TLS_CERT: file('cert.pem'), WDM_TLS_KEY: file('key.pem')}),
    authority: fs.readFileSync(file('authority.crt')),
  };
}

export function phoneInstructions(url: string): string {
  // Fixed colours, because on a light terminal the code would come out inverted.
  const code = renderUnicodeCompact(`${url}/app/`, {border: 2}).replace(/.+/g, row =>
    styleText(['whiteBright', 'bgBlack'], row),
  );
  return [
    code,
    'Scan this with a phone on the same Wi-Fi, and go on past its warning about the certificate.',
    `To install the app and start it offline, the phone must first trust ${url}${AUTHORITY_PATH} (see docs/phones.md).`,
  ].join('\n');
}
