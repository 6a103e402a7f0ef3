const { mkdtemp } = require('node:fs/promises');
const { tmpdir } = require('node:os');
const path = require('node:path');

/** Creates the directory in which each worker records the server that it starts. */
module.exports = async function createServerDirectory() {
  process.env.TEST_SERVER_DIRECTORY = await mkdtemp(path.join(tmpdir(), 'lorepike-jest-'));
};
