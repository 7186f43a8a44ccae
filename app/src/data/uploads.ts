import { getClipEndpoint, listClipsEndpoint } from '@cuebird/domain/clips/endpoints';
import {
  getStorageUsageEndpoint,
  getUploadEndpoint,
  listUploadsEndpoint,
} from '@cuebird/domain/uploads/endpoints';
import type { Upload, UploadSummary } from '@cuebird/domain/uploads/upload';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccountStore } from '@/hooks/useAccount';
import { uploadTransfersStore, type Transfer } from '@/storage/uploadTransfers';

import { useEndpointPages, useEndpointQuery } from './endpointHooks';

const PROCESSING_POLL_INTERVAL_MS = 2000;

/** The endpoints whose responses change with an upload. */
export const UPLOAD_ENDPOINTS = [
  listUploadsEndpoint,
  getUploadEndpoint,
  getStorageUsageEndpoint,
  getClipEndpoint,
  listClipsEndpoint,
];

export function useUploadsQuery(): UseInfiniteQueryResult<UploadSummary[]> {
  const options = { isPersisted: true, staleTime: 0 };
  const query = useEndpointPages(listUploadsEndpoint, { query: {} }, options);
  const { refetch } = query;
  const isAnyProcessing = query.data?.some((upload) => upload.state === 'processing') ?? false;
  useEffect(() => {
    if (!isAnyProcessing) return undefined;
    const timer = setInterval(
      () => void refetch({ cancelRefetch: false }),
      PROCESSING_POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isAnyProcessing, refetch]);
  return query;
}

export function useUploadQuery(uploadId: string): UseQueryResult<Upload> {
  return useEndpointQuery(
    getUploadEndpoint,
    { params: { id: uploadId } },
    {
      staleTime: 0,
      refetchInterval: ({ state }) =>
        state.data?.state === 'processing' && PROCESSING_POLL_INTERVAL_MS,
    },
  );
}

/** Returns the transfer of an upload whose files are on this device. */
export function useTransfer(uploadId: string): Transfer | undefined {
  return useAccountStore(uploadTransfersStore, ({ transfers }) =>
    transfers.find((transfer) => transfer.uploadId === uploadId),
  );
}
