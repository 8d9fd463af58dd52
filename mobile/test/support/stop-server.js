const { once } = require('node:events');

module.exports = async () => {
  const ended = once(globalThis.serverProcess, 'exit');
  globalThis.serverProcess.disconnect();
  await ended;
};
