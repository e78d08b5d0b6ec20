const { randomUUID } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const axios = require('axios');
const which = require('which');

const { createPostgres } = require('./postgres');
const {
  createServerProcess,
  findFreePorts,
  runCommand,
} = require('./processes');

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const ENTRY_MODULE = 'tests.support.s3_entry_points';
const REQUIRED_PROGRAMS =
  'initdb postgres psql pg_dump pg_restore redis-server redis-cli minio poetry';

const buildUrl = port => `http://127.0.0.1:${port}`;

function assertProgramsExist() {
  const missingPrograms = REQUIRED_PROGRAMS.split(' ').filter(
    name => !which.sync(name, { nothrow: true }),
  );
  if (missingPrograms.length > 0) {
    throw new Error(`Not found on PATH: ${missingPrograms.join(', ')}`);
  }
}

/**
 * Describes a whole deployment on free loopback ports: PostgreSQL, Redis, MinIO, two
 * API processes, a Celery worker and beat. Logs and files go to `directory`.
 */
async function createDeployment(directory) {
  assertProgramsExist();
  fs.mkdirSync(directory, { recursive: true });
  const python = await runCommand(['poetry', 'env', 'info', '--executable'], {
    cwd: SERVER_DIRECTORY,
  });
  const [postgresPort, redisPort, minioPort, ...apiPorts] =
    await findFreePorts(5);
  const getLogPath = name => path.join(directory, `${name}.log`);
  const s3Secret = randomUUID();
  // Nothing else is inherited, so no variable can point a process at another server.
  const env = { PATH: process.env.PATH, LC_ALL: 'C' };

  const postgres = createPostgres({
    port: postgresPort,
    logPath: getLogPath('postgres'),
    env,
  });
  const redis = createServerProcess({
    command: [
      'redis-server',
      '--bind',
      '127.0.0.1',
      '--port',
      redisPort,
      '--save',
      '',
    ],
    cwd: directory,
    env,
    logPath: getLogPath('redis'),
    checkReadiness: () => runCommand(['redis-cli', '-p', redisPort, 'ping']),
  });
  const minio = createServerProcess({
    command: ['minio', 'server', `--address=127.0.0.1:${minioPort}`, 'objects'],
    cwd: directory,
    env: {
      ...env,
      HOME: directory,
      MINIO_ROOT_USER: 'littleshelf',
      MINIO_ROOT_PASSWORD: s3Secret,
      MINIO_BROWSER: 'off',
      MINIO_UPDATE: 'off',
    },
    logPath: getLogPath('minio'),
    checkReadiness: () =>
      axios.get(`${buildUrl(minioPort)}/minio/health/cluster`),
  });

  const pythonOptions = {
    cwd: SERVER_DIRECTORY,
    env: {
      ...env,
      PYTHONUTF8: '1',
      AWS_EC2_METADATA_DISABLED: 'true',
      DATABASE_URL: postgres.url,
      LITTLESHELF_BROKER_URL: `redis://127.0.0.1:${redisPort}/0`,
      LITTLESHELF_DATA_DIRECTORY: path.join(directory, 'server-data'),
      LITTLESHELF_PUBLIC_URL: buildUrl(apiPorts[0]),
      LITTLESHELF_S3_ENDPOINT_URL: buildUrl(minioPort),
      LITTLESHELF_S3_BUCKET: 'littleshelf',
      LITTLESHELF_S3_ACCESS_KEY_ID: 'littleshelf',
      LITTLESHELF_S3_SECRET_ACCESS_KEY: s3Secret,
    },
  };
  const buildModuleCommand = line => [python, '-m', ...line.split(' ')];
  const runModule = line => runCommand(buildModuleCommand(line), pythonOptions);
  const createModuleProcess = (name, line, checkReadiness) =>
    createServerProcess({
      ...pythonOptions,
      command: buildModuleCommand(line),
      logPath: getLogPath(name),
      checkReadiness,
    });

  const apis = apiPorts.map((port, index) => ({
    url: buildUrl(port),
    ...createModuleProcess(
      `api-${index}`,
      `uvicorn ${ENTRY_MODULE}:api --host=127.0.0.1 --port=${port}`,
      () => axios.get(`${buildUrl(port)}/health`),
    ),
  }));
  const worker = createModuleProcess(
    'worker',
    `celery --app=${ENTRY_MODULE}:worker worker --concurrency=2 --loglevel=INFO`,
  );
  const beat = createModuleProcess(
    'beat',
    `celery --app=${ENTRY_MODULE}:worker beat --scheduler=celery.beat:Scheduler`,
  );
  const application = [...apis, worker, beat];
  const startAll = servers => Promise.all(servers.map(({ start }) => start()));
  const killAll = servers => Promise.all(servers.map(({ kill }) => kill()));

  return {
    apis,
    minio,
    postgres,
    redis,
    worker,
    readApplicationLogs: () =>
      application.map(({ readLog }) => readLog()).join(''),

    async start() {
      await Promise.all([postgres.startEmpty(), startAll([redis, minio])]);
      await Promise.all(['alembic upgrade head', ENTRY_MODULE].map(runModule));
      await startAll(application);
    },

    /** Follows docs/deployment.md after the loss of the whole PostgreSQL instance. */
    async restoreBackup() {
      await killAll([...application, postgres]);
      await postgres.startEmpty();
      await postgres.restoreBackup();
      await runModule('alembic upgrade head');
      await runModule('littleshelf.sync.rotate_epoch');
      await startAll(application);
    },

    async stop() {
      await killAll([...application, postgres, redis, minio]);
      postgres.removeFiles();
    },
  };
}

module.exports = { createDeployment };
