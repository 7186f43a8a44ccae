import { ApiRefusal } from '@cuebird/domain/api/responses';
import { clipSummarySchema } from '@cuebird/domain/clips/clip';
import {
  createWorkEndpoint,
  finishWorkEndpoint,
  getReportEndpoint,
  getWorkEndpoint,
  restoreTakeEndpoint,
  submitTakeEndpoint,
} from '@cuebird/domain/works/endpoints';
import { z } from 'zod';

import { getQueryKey, invalidateEndpoints } from '@/data/endpointHooks';
import { cacheTake, cacheWork } from '@/data/workCache';
import { deleteWorkFiles, getTakePath } from '@/services/works/workFiles';

import type { EventType } from '../outboxEvent';

const workPayloadSchema = z.object({ workId: z.uuid() });
/** clip and roleLineCount let the draft be listed before the server knows it. */
const startPayloadSchema = workPayloadSchema.extend({
  clip: clipSummarySchema,
  speaker: z.string().nullable(),
  roleLineCount: z.int(),
});
const takePayloadSchema = workPayloadSchema.extend({ id: z.uuid(), lineIndex: z.int() });

export type WorkPayload = z.infer<typeof workPayloadSchema>;
export type TakePayload = z.infer<typeof takePayloadSchema>;

// Takes wait for their work to start and Finish waits for every take, but no line waits for another.
function getWorkOrderKey({ workId }: WorkPayload): string {
  return `works/${workId}/`;
}

function getLineOrderKey(payload: TakePayload): string {
  return `${getWorkOrderKey(payload)}${payload.lineIndex}/`;
}

export const workStartedEvent: EventType<z.infer<typeof startPayloadSchema>> = {
  kind: 'workStarted',
  label: { en: 'New dub', zh: '新配音' },
  schema: startPayloadSchema,
  getOrderKey: getWorkOrderKey,
  async send(account, [{ payload }]) {
    const body = { id: payload.workId, clipId: payload.clip.id, speaker: payload.speaker };
    await cacheWork(account, await account.api.call(createWorkEndpoint, { body }));
  },
};

export const takeRecordedEvent: EventType<TakePayload> = {
  kind: 'takeRecorded',
  label: { en: 'Recorded line', zh: '台词录音' },
  schema: takePayloadSchema,
  getOrderKey: getLineOrderKey,
  async send(account, [{ payload, localDate }]) {
    const { fileStore } = account.services;
    const fileUri = await fileStore.getUri(getTakePath(account, payload));
    if (!fileUri)
      throw new ApiRefusal(422, 'audioUnreadable', `The file of take ${payload.id} is missing`);
    const take = await account.api.call(submitTakeEndpoint, {
      fields: { ...payload, lineIndex: String(payload.lineIndex), localDate },
      file: await fileStore.createFormPart(fileUri),
    });
    await cacheTake(account, take);
  },
};

export const takeRestoredEvent: EventType<TakePayload> = {
  kind: 'takeRestored',
  label: { en: 'Restored recording', zh: '恢复的录音' },
  schema: takePayloadSchema,
  getOrderKey: getLineOrderKey,
  async send(account, [{ payload }]) {
    await account.api.call(restoreTakeEndpoint, { params: { id: payload.id } });
    await invalidateEndpoints(account.queryClient, [getWorkEndpoint]);
  },
};

export const workFinishedEvent: EventType<WorkPayload> = {
  kind: 'workFinished',
  label: { en: 'Finished dub', zh: '已完成的配音' },
  schema: workPayloadSchema,
  getOrderKey: getWorkOrderKey,
  async send(account, [{ payload, localDate }]) {
    try {
      const work = await account.api.call(finishWorkEndpoint, {
        params: { id: payload.workId },
        query: { localDate },
      });
      await cacheWork(account, work);
      await deleteWorkFiles(account, work);
    } catch (error) {
      // A take that was recorded offline proved silent. The work stays a draft.
      if (!(error instanceof ApiRefusal && error.errorCode === 'linesUnrecorded')) throw error;
    }
    // A report from before this Finish would say that a line is still unrecorded.
    const queryKey = getQueryKey(getReportEndpoint, { params: { id: payload.workId } });
    await account.queryClient.resetQueries({ queryKey });
  },
};

export const WORK_EVENT_TYPES: EventType[] = [
  workStartedEvent,
  takeRecordedEvent,
  takeRestoredEvent,
  workFinishedEvent,
];
