import fs from 'node:fs';
import path from 'node:path';
import {parseEnv} from 'node:util';
import {Refusal} from './refusal';

const SERVICE_FILE = '/etc/wdm.env';
const SERVICE_DATA_DIR = '/var/lib/wdm';

/**
 * Fills the environment from the service's settings, so that the console acts on the store that is being served.
 * The environment wins, and one that names another data folder is about another business, so it gets nothing.
 */
export function loadSettingsFile(env = process.env, serviceFile = SERVICE_FILE): void {
  const file = env.WDM_SETTINGS_FILE || serviceFile;
  if (!env.WDM_SETTINGS_FILE && !fs.existsSync(file)) return;
  let settings: NodeJS.Dict<string>;
  try {
    settings = parseEnv(fs.readFileSync(file, 'utf8')) as NodeJS.Dict<string>;
  } catch (error) {
    // systemd reads the file as root, and hands the service its settings.
    if (env.WDM_DATA_DIR && !env.WDM_SETTINGS_FILE) return;
    throw new Refusal(`The settings in ${file} cannot be read: ${(error as Error).message}`);
  }

  const dataDir = path.resolve(path.dirname(file), settings.WDM_DATA_DIR || SERVICE_DATA_DIR);
  if (!env.WDM_SETTINGS_FILE && env.WDM_DATA_DIR && path.resolve(env.WDM_DATA_DIR) !== dataDir) return;
  for (const [name, value] of Object.entries({...settings, WDM_DATA_DIR: dataDir})) env[name] ||= value;
}
