const {fork} = require('node:child_process');
const {once} = require('node:events');

/** Starts the process that opens a new business on each request. It ends when Jest does. */
module.exports = async () => {
  const child = fork(require.resolve('./server.mts'), {
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const [started] = await Promise.race([once(child, 'message'), once(child, 'exit')]);
  if (!started?.url) throw new Error('The test server did not start');
  process.env.NEW_BUSINESS_URL = started.url;
  child.unref();
  child.channel.unref();
};
