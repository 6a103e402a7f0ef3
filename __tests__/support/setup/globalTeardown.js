const { readdir, readFile, rm } = require('node:fs/promises');
const path = require('node:path');

/** A server's addresses, and the error that follows `server.stopSmtp`. */
const EXPECTED_LOG_LINES = /^.*("apiUrl"|"code":"mail_unavailable").*\n/gm;

/** Prints the errors that the servers logged. Each server drops its database as it exits. */
module.exports = async function stopWorkerServers() {
  const directory = process.env.TEST_SERVER_DIRECTORY;
  for (const fileName of await readdir(directory)) {
    const content = await readFile(path.join(directory, fileName), 'utf8');
    if (fileName.endsWith('.log')) process.stderr.write(content.replace(EXPECTED_LOG_LINES, ''));
    else process.kill(JSON.parse(content).pid, 'SIGTERM');
  }
  await rm(directory, { recursive: true });
};
