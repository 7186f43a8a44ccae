import type { DecisionRecord } from '@cuebird/domain/moderation/decision';
import {
  listDecisionsEndpoint,
  listQueuedUploadsEndpoint,
  listReportedItemsEndpoint,
  type QueuedUpload,
} from '@cuebird/domain/moderation/endpoints';
import type { ReportedItem } from '@cuebird/domain/moderation/report';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { useEndpointPages } from './endpointHooks';
import { UPLOAD_ENDPOINTS } from './uploads';

/** Other moderators work on the same lists, so they are refetched whenever they are shown. */
const LIST_OPTIONS = { staleTime: 0 };

/** The endpoints whose responses change with a moderator's decision. */
export const MODERATED_ENDPOINTS = [
  listQueuedUploadsEndpoint,
  listReportedItemsEndpoint,
  listDecisionsEndpoint,
  ...UPLOAD_ENDPOINTS,
];

export function useQueuedUploadsQuery(): UseInfiniteQueryResult<QueuedUpload[]> {
  return useEndpointPages(listQueuedUploadsEndpoint, { query: {} }, LIST_OPTIONS);
}

export function useReportedItemsQuery(): UseInfiniteQueryResult<ReportedItem[]> {
  return useEndpointPages(listReportedItemsEndpoint, { query: {} }, LIST_OPTIONS);
}

export function useDecisionsQuery(): UseInfiniteQueryResult<DecisionRecord[]> {
  return useEndpointPages(listDecisionsEndpoint, { query: {} }, LIST_OPTIONS);
}
