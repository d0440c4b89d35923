import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {createApi} from './client';
import {WDM} from './console';
import {freePort} from './postgresCluster';

/** The built server as a process of its own, which keeps its address when it is started again. */
export async function serverProcess(env: NodeJS.ProcessEnv, command = [WDM, 'serve']) {
  const port = String(await freePort());
  const url = `http://127.0.0.1:${port}`;
  let child: ChildProcess;
  let output = '';

  async function start() {
    child = spawn(process.execPath, command, {env: {WDM_RATE_LIMIT: '100000000', ...env, WDM_PORT: port}});
    output = '';
    await new Promise<void>((resolve, reject) => {
      const collect = (text: Buffer) => {
        output += text;
        if (String(text).includes('Open http')) resolve();
      };
      child.stdout?.on('data', collect);
      child.stderr?.on('data', collect);
      child.once('exit', () => reject(new Error(`The server did not start: ${output}`)));
    });
  }

  await start();
  return {
    url,
    start,
    pid: () => child.pid,
    output: () => output,
    as: (token: string | null) => createApi(url, token),
    /** Gives the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      if (child.exitCode === null && child.signalCode === null)
        await Promise.all([once(child, 'exit'), child.kill(signal)]);
      return child.exitCode;
    },
  };
}
