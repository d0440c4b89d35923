import {routes, SERVICE_NAME} from '@wdm/domain';
import axios from 'axios';
import {certificateRefused} from '../../services/certificateRefused';

export type ServerCheck = {url: string} | {problem: 'malformed' | 'insecure' | 'unreachable' | 'untrusted' | 'foreign'};

const ADDRESS = /^(?:(https?):\/\/)?([a-z0-9.-]+|\[[a-f0-9:]+\])(:\d{1,5})?(?:\/\S*)?$/;
const CHECK_TIMEOUT_MS = 8000;

/** Takes a bare host, or a link copied from the web app. Only a development build may use plain HTTP. */
export function readServerAddress(typed: string, allowHttp = __DEV__): ServerCheck {
  const match = ADDRESS.exec(typed.trim().toLowerCase());
  if (!match) return {problem: 'malformed'};
  const [, scheme = 'https', host, port = ''] = match;
  return scheme === 'http' && !allowHttp ? {problem: 'insecure'} : {url: `${scheme}://${host}${port}`};
}

/** Asks the address what it is, so that no password is sent to a mistyped one. */
export async function checkServer(typed: string): Promise<ServerCheck> {
  const address = readServerAddress(typed);
  if ('problem' in address) return address;
  try {
    const {data} = await axios.get(address.url + routes.health.path, {
      timeout: CHECK_TIMEOUT_MS,
      validateStatus: status => status < 500,
    });
    return data?.service === SERVICE_NAME ? address : {problem: 'foreign'};
  } catch (error) {
    return {problem: certificateRefused(error) ? 'untrusted' : 'unreachable'};
  }
}
