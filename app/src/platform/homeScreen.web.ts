import type * as phone from './homeScreen';
import {keepAppForOfflineStart} from './offlineStart';

const matches = (query: string) => window.matchMedia(query).matches;
const installed = matches('(display-mode: standalone)');

// An icon on the home screen has to open without a signal, whoever's it is.
if (installed) keepAppForOfflineStart();

type InstallOffer = Event & {prompt(): Promise<unknown>};
let offer: InstallOffer | undefined;
window.addEventListener('beforeinstallprompt', event => (offer = event as InstallOffer));

export const canInstall = !installed && matches('(pointer: coarse)');

export const startInstall: typeof phone.startInstall = async () => {
  // Only browsers on iOS have `navigator.standalone`.
  if (!offer) return 'standalone' in navigator ? 'safari' : 'browserMenu';
  const once = offer;
  offer = undefined;
  await once.prompt();
  return null;
};
