import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { S3 } from '@aws-sdk/client-s3';
import { findFreePort, killProcess } from '@cuebird/dev/server/testing/serverProcess';
import { getS3Settings } from '@cuebird/server/media/s3Settings';
import { retry } from 'es-toolkit';

const PORT_FLAGS = ['master', 'volume', 'filer', 's3'].flatMap((service) => [
  `${service}.port`,
  `${service}.port.grpc`,
]);

/** Starts SeaweedFS on loopback with one bucket, and returns the server's settings for it. */
export async function startObjectStore() {
  const directory = await mkdtemp(path.join(tmpdir(), 'cuebird-s3-'));
  const ports = await Promise.all(PORT_FLAGS.map(() => findFreePort()));
  const environment = {
    S3_BUCKET: 'cuebird',
    S3_REGION: 'us-east-1',
    S3_ENDPOINT: `http://127.0.0.1:${ports[PORT_FLAGS.indexOf('s3.port')]}`,
    S3_ACCESS_KEY_ID: 'test-access-key',
    S3_SECRET_ACCESS_KEY: 'test-secret-key',
  };
  const storeProcess = spawn(
    'weed',
    [
      ...['server', '-s3', `-dir=${directory}`, '-ip=127.0.0.1', '-ip.bind=127.0.0.1'],
      ...[
        '-master.telemetry=false',
        '-s3.port.iceberg=0',
        '-master.volumeSizeLimitMB=64',
        '-volume.max=32',
      ],
      ...PORT_FLAGS.map((flag, index) => `-${flag}=${ports[index]}`),
    ],
    {
      cwd: directory,
      env: {
        PATH: process.env.PATH,
        AWS_ACCESS_KEY_ID: environment.S3_ACCESS_KEY_ID,
        AWS_SECRET_ACCESS_KEY: environment.S3_SECRET_ACCESS_KEY,
      },
      stdio: 'ignore',
    },
  );
  await once(storeProcess, 'spawn').catch(() => {
    throw new Error('The cluster test needs SeaweedFS: put `weed` on PATH.');
  });
  const client = new S3(getS3Settings(environment));
  await retry(() => client.createBucket({ Bucket: environment.S3_BUCKET }), {
    delay: 500,
    retries: 200,
  });

  return {
    environment,
    async stop() {
      await killProcess(storeProcess);
      await rm(directory, { recursive: true, force: true });
    },
  };
}
