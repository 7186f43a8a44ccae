import {
  listChannelsEndpoint,
  saveEpisodeProgressEndpoint,
} from '@cuebird/domain/listen/endpoints';
import { episodeProgressSchema } from '@cuebird/domain/listen/progress';
import { z } from 'zod';

import { isNotFoundError } from '@/data/apiClient';
import { invalidateEndpoints } from '@/data/endpointHooks';

import type { EventType } from '../outboxEvent';

const payloadSchema = z.object({ episodeId: z.string(), progress: episodeProgressSchema });

export const episodeProgressEvent: EventType<z.infer<typeof payloadSchema>> = {
  kind: 'episodeProgress',
  label: { en: 'Listening progress', zh: '收听进度' },
  schema: payloadSchema,
  async send({ api, queryClient }, [{ payload }]) {
    try {
      const params = { id: payload.episodeId };
      await api.call(saveEpisodeProgressEndpoint, { params, body: payload.progress });
    } catch (error) {
      // Progress in an episode that has been removed is of no further use.
      if (!isNotFoundError(error)) throw error;
    }
    void invalidateEndpoints(queryClient, [listChannelsEndpoint]);
  },
};

export const LISTEN_EVENT_TYPES: EventType[] = [episodeProgressEvent];
