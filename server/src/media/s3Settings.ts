import type { S3ClientConfig } from '@aws-sdk/client-s3';

import type { Config } from '../config';

export interface S3Settings extends S3ClientConfig {
  bucket: string;
}

/** Returns null when media is kept in MEDIA_DIRECTORY. */
export function getS3Settings(config: Config): S3Settings | null {
  const {
    S3_BUCKET: bucket,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = config;
  if (!bucket || !accessKeyId || !secretAccessKey) return null;
  return {
    bucket,
    endpoint: config.S3_ENDPOINT,
    region: config.S3_REGION,
    credentials: { accessKeyId, secretAccessKey },
    forcePathStyle: true,
    // Not every S3-compatible server implements the SDK's default checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  };
}
