import { uuidParamsSchema } from '@cuebird/domain/api/endpoint';
import { Server as TusServer, TUS_RESUMABLE } from '@tus/server';
import { and, eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import { authenticate } from '../../accounts/sessions';
import type { ServerContext } from '../../context';
import { createNotFoundError } from '../../http/apiError';
import { uploads, type UploadRow } from '../tables';
import { changeUpload } from '../uploadChanges';
import { getContentKey } from '../uploadKeys';
import { lockUpload } from '../uploadQueries';
import { getContentStore } from './contentStore';
import { createDatabaseLocker } from './databaseLocker';

/** How long a request may keep writing after another one has asked for its lock. */
const LOCK_DRAIN_TIMEOUT_MS = 200;

type Transfer = Pick<UploadRow, 'id' | 'ownerId' | 'state' | 'sizeBytes'>;

async function getTransfer(
  { database }: ServerContext,
  ownerId: string,
  uploadId: string,
): Promise<Transfer> {
  const [row] = await database
    .select({ id: uploads.id, state: uploads.state, sizeBytes: uploads.sizeBytes })
    .from(uploads)
    .where(and(eq(uploads.id, uploadId), eq(uploads.ownerId, ownerId)));
  if (!row) throw createNotFoundError('upload', uploadId);
  return { ...row, ownerId };
}

async function finishTransfer(context: ServerContext, uploadId: string): Promise<void> {
  await context.database.transaction(async (transaction) => {
    const upload = await lockUpload(transaction, uploadId);
    if (upload?.state === 'uploading') {
      await changeUpload(context, transaction, upload, { state: 'processing' });
    }
  });
}

/** Keeps an active transfer from being cleaned up as abandoned. */
async function recordActivity(context: ServerContext, uploadId: string): Promise<void> {
  await context.database
    .update(uploads)
    .set({ updatedAt: context.clock.getNow() })
    .where(and(eq(uploads.id, uploadId), eq(uploads.state, 'uploading')));
}

/** Also finishes a transfer whose last byte was stored by a process that then stopped. */
async function confirmCompletion(context: ServerContext, transfer: Transfer): Promise<boolean> {
  if (transfer.state !== 'uploading') return true;
  const storedBytes = await context.mediaStore.getSize(getContentKey(transfer));
  if (storedBytes !== transfer.sizeBytes) return false;
  await finishTransfer(context, transfer.id);
  return true;
}

/** Returns a tus server that can reach only the content of transfer. */
async function createTusServer(context: ServerContext, transfer: Transfer): Promise<TusServer> {
  return new TusServer({
    path: '/uploads',
    datastore: await getContentStore(context.config),
    locker: createDatabaseLocker(context),
    lockDrainTimeout: LOCK_DRAIN_TIMEOUT_MS,
    getFileIdFromRequest: () => getContentKey(transfer),
    async onUploadFinish() {
      await finishTransfer(context, transfer.id);
      return {};
    },
    onResponseError(_request, error) {
      if ('status_code' in error) return undefined;
      // tus would send the message, which can hold a query or a path.
      context.logger.error({ err: error }, 'Upload transfer failed');
      return { status_code: 500, body: 'The content could not be stored\n' };
    },
  });
}

/** Serves the tus core protocol: HEAD for the confirmed offset, and PATCH to append from it. */
export function registerContentRoute(server: FastifyInstance, context: ServerContext): void {
  // tus reads the request stream itself.
  server.addContentTypeParser('application/offset+octet-stream', (_request, _body, done) =>
    done(null),
  );
  server.withTypeProvider<ZodTypeProvider>().route({
    method: ['HEAD', 'PATCH'],
    url: '/uploads/:id/content',
    schema: { summary: "Transfer an upload's files with tus 1.0", params: uuidParamsSchema },
    async handler(request, reply) {
      const { learner } = await authenticate(context, request.headers.authorization);
      const transfer = await getTransfer(context, learner.id, request.params.id);
      if (request.method === 'PATCH') {
        if (transfer.state !== 'uploading') return reply.code(409).send();
        await recordActivity(context, transfer.id);
      } else if (await confirmCompletion(context, transfer)) {
        // Some S3 servers list no parts for a completed upload, which tus would report as offset 0.
        const headers = {
          'upload-offset': transfer.sizeBytes,
          'upload-length': transfer.sizeBytes,
        };
        return reply
          .headers({ ...headers, 'tus-resumable': TUS_RESUMABLE, 'cache-control': 'no-store' })
          .send();
      }
      const tusServer = await createTusServer(context, transfer);
      reply.hijack();
      return tusServer.handle(request.raw, reply.raw);
    },
  });
}
