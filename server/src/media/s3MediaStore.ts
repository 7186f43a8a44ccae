import { Readable } from 'node:stream';

import { NotFound, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';

import type { MediaStore } from './mediaStore';
import type { S3Settings } from './s3Settings';

export function createS3MediaStore({ bucket, ...clientConfig }: S3Settings): MediaStore {
  const client = new S3(clientConfig);
  return {
    async writeFile(key, content) {
      await new Upload({ client, params: { Bucket: bucket, Key: key, Body: content } }).done();
    },
    async getSize(key) {
      try {
        return (await client.headObject({ Bucket: bucket, Key: key })).ContentLength ?? null;
      } catch (error) {
        if (error instanceof NotFound) return null;
        throw error;
      }
    },
    async openReadStream(key, range) {
      const { Body } = await client.getObject({
        Bucket: bucket,
        Key: key,
        Range: range && `bytes=${range.start}-${range.end}`,
      });
      if (!(Body instanceof Readable)) throw new Error(`S3 returned no body for key ${key}`);
      return Body;
    },
    async deleteRecursively(key) {
      for await (const page of paginateListObjectsV2(
        { client },
        { Bucket: bucket, Prefix: `${key}/` },
      )) {
        for (const { Key } of page.Contents ?? [])
          await client.deleteObject({ Bucket: bucket, Key });
      }
      await client.deleteObject({ Bucket: bucket, Key: key });
    },
  };
}
