const {fork} = require('node:child_process');
const {once} = require('node:events');

/** Runs the real server beside Jest, with one account for each role and one assigned order. It ends when Jest does. */
module.exports = async () => {
  const child = fork(require.resolve('./server.mts'), {
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const [started] = await Promise.race([once(child, 'message'), once(child, 'exit')]);
  if (!started?.url) throw new Error('The test server did not start');
  process.env.TEST_SERVER = JSON.stringify(started);
  child.unref();
  child.channel.unref();
};
