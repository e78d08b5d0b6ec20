const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { createServerProcess, runCommand } = require('./processes');

// PostgreSQL refuses to run as root, so root runs it as the user "nobody".
const NOBODY_ID = 65534;
const account =
  process.getuid() === 0
    ? { uid: NOBODY_ID, gid: NOBODY_ID }
    : { uid: process.getuid(), gid: process.getgid() };

// As in docs/deployment.md.
const SETUP_STATEMENTS = [
  'CREATE ROLE littleshelf LOGIN',
  'CREATE ROLE littleshelf_restricted_littleshelf NOLOGIN',
  'GRANT littleshelf_restricted_littleshelf TO littleshelf',
  'CREATE DATABASE littleshelf OWNER littleshelf',
];

/** Describes a PostgreSQL instance in a temporary directory, listening on `port` only. */
function createPostgres({ port, logPath, env }) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'littleshelf-pg-'));
  fs.chownSync(directory, account.uid, account.gid);
  const dataDirectory = path.join(directory, 'data');
  const options = { ...account, cwd: directory, env };
  const url = `postgresql://littleshelf@127.0.0.1:${port}/littleshelf`;
  const superuserUrl = `postgresql://postgres@127.0.0.1:${port}/postgres`;
  const runSql = (databaseUrl, statement) =>
    runCommand(['psql', '-XAtc', statement, databaseUrl], options);
  const server = createServerProcess({
    ...options,
    command: [
      'postgres',
      `-D${dataDirectory}`,
      `--port=${port}`,
      '--listen_addresses=127.0.0.1',
      '--unix_socket_directories=',
    ],
    logPath,
    checkReadiness: () => runSql(superuserUrl, 'SELECT 1'),
    // An immediate shutdown: no checkpoint is written, so the next start replays the WAL.
    killSignal: 'SIGQUIT',
  });

  return {
    ...server,
    url,

    /** Starts on an empty data directory, with the application's roles and database. */
    async startEmpty() {
      fs.rmSync(dataDirectory, { recursive: true, force: true });
      await runCommand(
        [
          'initdb',
          '--username=postgres',
          '--auth=trust',
          '--encoding=UTF8',
          '--no-sync',
          dataDirectory,
        ],
        options,
      );
      await server.start();
      for (const statement of SETUP_STATEMENTS) {
        await runSql(superuserUrl, statement);
      }
    },

    writeBackup: () =>
      runCommand(
        ['pg_dump', '--format=custom', '--file=backup.dump', url],
        options,
      ),
    restoreBackup: () =>
      runCommand(
        ['pg_restore', '--exit-on-error', `--dbname=${url}`, 'backup.dump'],
        options,
      ),

    /** Resolves with the values of a single-column query, as strings. */
    queryValues: async statement =>
      (await runSql(url, statement)).split('\n').filter(Boolean),

    removeFiles: () => fs.rmSync(directory, { recursive: true }),
  };
}

module.exports = { createPostgres };
