const { once } = require('node:events');

module.exports = () => {
  globalThis.testServer.disconnect();
  return once(globalThis.testServer, 'exit');
};
