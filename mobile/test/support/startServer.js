const { fork } = require('node:child_process');

module.exports = async () => {
  const server = (globalThis.testServer = fork(require.resolve('./server.mjs')));
  const facts = await new Promise((resolve, reject) =>
    server.on('message', resolve).on('exit', () => reject(new Error('The test server did not start'))),
  );
  process.env.TEST_SERVER = JSON.stringify(facts);
};
