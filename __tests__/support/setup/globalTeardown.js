const { readdir, readFile, rm } = require('node:fs/promises');
const path = require('node:path');

/** Each server drops its database as it exits. */
module.exports = async function stopWorkerServers() {
  const directory = process.env.TEST_SERVER_DIRECTORY;
  for (const fileName of await readdir(directory)) {
    const { pid } = JSON.parse(await readFile(path.join(directory, fileName), 'utf8'));
    process.kill(pid, 'SIGTERM');
  }
  await rm(directory, { recursive: true });
};
