const { execFile, spawn } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const net = require('node:net');
const { promisify } = require('node:util');

const { expect } = require('@playwright/test');

const STARTUP_TIMEOUT_MS = 120000;

/** Resolves with the standard output of `file`. */
async function runCommand([file, ...parameters], options) {
  const { stdout } = await promisify(execFile)(file, parameters, {
    maxBuffer: Infinity,
    ...options,
  });
  return stdout.trim();
}

async function findFreePorts(portCount) {
  const servers = Array.from({ length: portCount }, () =>
    net.createServer().listen(0, '127.0.0.1'),
  );
  await Promise.all(servers.map(server => once(server, 'listening')));
  const ports = servers.map(server => server.address().port);
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  return ports;
}

/**
 * Describes a server that can be started and killed repeatedly. `start` resolves once
 * `checkReadiness` stops rejecting. The server has its own process group, so `kill`
 * also ends its children.
 */
function createServerProcess({
  command: [file, ...parameters],
  logPath,
  checkReadiness = () => {},
  killSignal = 'SIGKILL',
  ...spawnOptions
}) {
  let child = null;
  let isReady = false;
  const isRunning = () => child?.exitCode === null && child.signalCode === null;
  const sendKillSignal = () => process.kill(-child.pid, killSignal);

  return {
    isReady: () => isReady,
    readLog: () => fs.readFileSync(logPath, 'utf8'),

    async start() {
      const log = fs.openSync(logPath, 'a');
      child = spawn(file, parameters, {
        ...spawnOptions,
        detached: true,
        stdio: ['ignore', log, log],
      });
      fs.closeSync(log);
      await once(child, 'spawn');
      process.once('exit', sendKillSignal);
      child.once('exit', () => process.off('exit', sendKillSignal));
      await expect(checkReadiness, `${file} logs to ${logPath}`).toPass({
        timeout: STARTUP_TIMEOUT_MS,
      });
      isReady = true;
    },

    async kill() {
      isReady = false;
      if (isRunning()) {
        sendKillSignal();
        await once(child, 'exit');
      }
    },
  };
}

module.exports = { createServerProcess, findFreePorts, runCommand };
