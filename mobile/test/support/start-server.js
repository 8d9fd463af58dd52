const { fork } = require('node:child_process');

/** The real server runs in a process of its own, outside Jest's module system. Workers inherit its addresses. */
module.exports = async () => {
  const child = fork(require.resolve('./server-process.mts'), { execArgv: ['--import', 'tsx'] });
  globalThis.serverProcess = child;
  const { serverUrl, controlUrl } = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (code) => reject(new Error(`The test server ended with code ${code}`)));
  });
  process.env.EXPO_PUBLIC_SERVER_URL = serverUrl;
  process.env.CONTROL_URL = controlUrl;
};
