import { extname } from 'node:path';

import { eq } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';

import type { ServerContext } from '../context';
import type { Job } from '../jobs/job';
import { enqueueMediaDeletion } from '../media/jobs';
import { uploads, type StoredOutput, type UploadRow } from './tables';
import { createUploadKey } from './uploadKeys';
import { listOutputKeys, updateOutputs } from './uploadOutputs';
import { findUpload, lockUpload } from './uploadQueries';

type ServedMedia = Pick<UploadRow, 'coverKey' | 'outputs'>;

function listKeys({ coverKey, outputs }: ServedMedia): (string | null)[] {
  return [coverKey, ...outputs.flatMap(listOutputKeys)];
}

async function copyMedia({ mediaStore }: ServerContext, upload: UploadRow): Promise<ServedMedia> {
  const copyFile = async (key: string): Promise<string> => {
    const newKey = createUploadKey(upload, extname(key));
    await mediaStore.writeFile(newKey, await mediaStore.openReadStream(key));
    return newKey;
  };
  const outputs: StoredOutput[] = [];
  for (const output of upload.outputs) {
    outputs.push({
      ...output,
      mediaKey: await copyFile(output.mediaKey),
      frameKey: output.frameKey && (await copyFile(output.frameKey)),
      backgroundKey: output.backgroundKey && (await copyFile(output.backgroundKey)),
    });
  }
  return { outputs, coverKey: upload.coverKey && (await copyFile(upload.coverKey)) };
}

/** Moves an upload's media to new keys, which voids the URLs signed while it was public. */
export const revokeMediaUrlsJob: Job<{ uploadId: string }> = {
  name: 'revokeUploadMediaUrls',
  async run(context, { uploadId }) {
    const upload = await findUpload(context.database, uploadId);
    if (!upload || upload.state === 'approved') return;
    const copies = await copyMedia(context, upload);

    const isMoved = await context.database.transaction(async (transaction) => {
      const current = await lockUpload(transaction, uploadId);
      if (!current || !isEqual(listKeys(current), listKeys(upload))) {
        await enqueueMediaDeletion(transaction, listKeys(copies));
        return false;
      }
      await transaction.update(uploads).set(copies).where(eq(uploads.id, uploadId));
      await updateOutputs(context, transaction, { ...current, ...copies });
      await enqueueMediaDeletion(transaction, listKeys(upload));
      return true;
    });
    if (!isMoved) throw new Error(`The media of upload ${uploadId} changed while it was copied`);
  },
};
