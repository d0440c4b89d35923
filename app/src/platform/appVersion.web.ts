import type * as phone from './appVersion';
import {buildOfPage} from './buildOfPage';

/** The server holds the web app, so any other build there is the one to have. */
export const isOutdated: typeof phone.isOutdated = async () => {
  const served = buildOfPage(await (await fetch('/app/')).text());
  return served !== undefined && served !== buildOfPage(document.head.innerHTML);
};

export const restartApp: typeof phone.restartApp = () => window.location.reload();
