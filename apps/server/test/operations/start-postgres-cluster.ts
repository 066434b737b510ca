import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chown, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished, vi } from 'vitest';
import { createTemporaryDirectory } from './create-deployment.ts';
import { reservePorts } from './reserve-ports.ts';

const WAIT_OPTIONS = { timeout: 60_000 };

async function runCommand(command, commandArguments, options?) {
  const { stdout } = await promisify(execFile)(command, commandArguments, options);
  return stdout.trim();
}

/** PostgreSQL refuses to run as root. */
async function getClusterOwner() {
  const userNames = process.getuid() === 0 ? ['postgres'] : [];
  return {
    uid: Number(await runCommand('id', ['-u', ...userNames])),
    gid: Number(await runCommand('id', ['-g', ...userNames])),
  };
}

/** Each PostgreSQL process has a process group of its own, so one signal cannot reach them all. */
async function listLiveChildPids(parentPid) {
  const childPids = [];
  for (const pid of (await readdir('/proc')).map(Number).filter(Number.isInteger)) {
    const status = await readFile(`/proc/${pid}/status`, 'utf8').catch(() => '');
    if (status.includes(`\nPPid:\t${parentPid}\n`) && !status.includes('\nState:\tZ')) childPids.push(pid);
  }
  return childPids;
}

/** Starts a PostgreSQL cluster that only the current test uses, so that the test can kill or suspend it. */
export async function startPostgresCluster() {
  const binaryDirectory = await runCommand('pg_config', ['--bindir']);
  const dataDirectory = await createTemporaryDirectory();
  const owner = await getClusterOwner();
  await chown(dataDirectory, owner.uid, owner.gid);
  const [port] = await reservePorts(1);
  const options = { ...owner, cwd: dataDirectory, env: { PGDATA: dataDirectory, PGHOST: '127.0.0.1', PGPORT: port } };
  const initdbArguments = ['--username=postgres', '--auth=trust', '--encoding=UTF8', '--locale=C.UTF-8', '--no-sync'];
  await runCommand(path.join(binaryDirectory, 'initdb'), initdbArguments, options);
  let postmaster;

  async function signalChildren(signal) {
    for (const pid of await listLiveChildPids(postmaster.pid)) process.kill(pid, signal);
  }

  const cluster = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,

    /** Resolves when the cluster accepts connections. */
    async start() {
      // The operating system keeps running, so committed data survives SIGKILL without fsync.
      const settings = ['--listen_addresses=127.0.0.1', '--unix_socket_directories=', '--fsync=off'];
      postmaster = spawn(path.join(binaryDirectory, 'postgres'), settings, { ...options, stdio: 'ignore' });
      await vi.waitFor(() => runCommand(path.join(binaryDirectory, 'pg_isready'), [], options), WAIT_OPTIONS);
    },

    // The children are signalled while the postmaster is stopped, when it can neither fork nor reap one.
    async suspend() {
      postmaster.kill('SIGSTOP');
      await signalChildren('SIGSTOP');
    },

    async resume() {
      await signalChildren('SIGCONT');
      postmaster.kill('SIGCONT');
    },

    async kill() {
      if (postmaster.exitCode !== null || postmaster.signalCode !== null) return;
      postmaster.kill('SIGSTOP');
      await vi.waitUntil(async () => {
        await signalChildren('SIGKILL');
        return (await listLiveChildPids(postmaster.pid)).length === 0;
      }, WAIT_OPTIONS);
      postmaster.kill('SIGKILL');
      await once(postmaster, 'exit');
    },
  };
  onTestFinished(cluster.kill);
  await cluster.start();
  return cluster;
}
