import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { S3 } from '@aws-sdk/client-s3';
import { vi } from 'vitest';
import { reservePorts } from './reserve-ports.ts';

const PORT_OPTIONS = ['s3', 'master', 'volume', 'filer'].flatMap((service) => [
  `${service}.port`,
  `${service}.port.grpc`,
]);
const CREDENTIALS = { accessKeyId: 'test-access-key', secretAccessKey: 'test-secret-key' };
const BUCKET = 'fach-files';
const REGION = 'eu-central-1';

async function createBucket(endpoint) {
  const client = new S3({ endpoint, region: REGION, credentials: CREDENTIALS, forcePathStyle: true });
  const waitOptions = { timeout: 80_000, interval: 500 };
  await vi.waitFor(() => client.createBucket({ Bucket: BUCKET }), waitOptions);
  // The volume server registers later than the S3 gateway starts.
  await vi.waitFor(() => client.putObject({ Bucket: BUCKET, Key: 'ready', Body: 'ready' }), waitOptions);
  // On a new SeaweedFS 4.18 server the second write blocks for about 13 seconds, longer than the store's timeout.
  await client.putObject({ Bucket: BUCKET, Key: 'ready', Body: 'ready' });
  await client.deleteObject({ Bucket: BUCKET, Key: 'ready' });
  client.destroy();
}

/** Starts SeaweedFS on loopback with an empty bucket. `config` holds the server's `S3_*` variables. */
export async function startSeaweedFs() {
  const directory = await mkdtemp(path.join(tmpdir(), 'fach-seaweedfs-'));
  const ports = await reservePorts(PORT_OPTIONS.length);
  const options = [
    ...PORT_OPTIONS.map((option, index) => `-${option}=${ports[index]}`),
    `-dir=${directory}`,
    '-ip=127.0.0.1',
    '-ip.bind=127.0.0.1',
    '-master.peers=none',
    '-master.telemetry=false',
    '-master.volumeSizeLimitMB=64',
    '-volume.max=30',
    '-volume.minFreeSpace=0',
    '-s3',
    '-s3.port.iceberg=0',
  ];
  const child = spawn('weed', ['server', ...options], {
    cwd: directory,
    env: {
      PATH: process.env.PATH,
      AWS_ACCESS_KEY_ID: CREDENTIALS.accessKeyId,
      AWS_SECRET_ACCESS_KEY: CREDENTIALS.secretAccessKey,
    },
    stdio: 'ignore',
  });
  await once(child, 'spawn').catch((cause) => {
    throw new Error('SeaweedFS was not found. Install it, so that `weed` is on PATH.', { cause });
  });
  const exit = once(child, 'exit');

  async function stopServer() {
    child.kill('SIGKILL');
    await exit;
    await rm(directory, { recursive: true, force: true });
  }

  const endpoint = `http://127.0.0.1:${ports[0]}`;
  await createBucket(endpoint).catch(async (error) => {
    await stopServer();
    throw error;
  });
  const config = {
    S3_BUCKET: BUCKET,
    S3_ENDPOINT: endpoint,
    S3_REGION: REGION,
    S3_ACCESS_KEY_ID: CREDENTIALS.accessKeyId,
    S3_SECRET_ACCESS_KEY: CREDENTIALS.secretAccessKey,
  };
  return { config, stopServer };
}
