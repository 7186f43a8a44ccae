import {
  createUploadEndpoint,
  deleteUploadEndpoint,
  editUploadEndpoint,
  setUploadCoverEndpoint,
} from '@cuebird/domain/uploads/endpoints';
import { isVideoType } from '@cuebird/domain/uploads/limits';
import type { Upload } from '@cuebird/domain/uploads/upload';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { compact, isEqual } from 'es-toolkit';
import { useRef } from 'react';

import { invalidateEndpoints } from '@/data/endpointHooks';
import { UPLOAD_ENDPOINTS } from '@/data/uploads';
import { useAccount } from '@/hooks/useAccount';
import { describeError } from '@/i18n/describeError';
import { i18n } from '@/i18n/i18n';
import type { Account } from '@/services/account';
import { createId } from '@/services/ids';
import { showErrorToast, showToast } from '@/services/toasts';
import type { PickedFile } from '@/services/uploads/pickFiles';
import { createTransferQueue } from '@/services/uploads/transferQueue';

import { createUploadFields, listContentFiles, type UploadFormValues } from './uploadFormValues';

/** A refused cover leaves the default one in place and does not stop the upload. */
async function sendCover(
  { api, services }: Account,
  id: string,
  cover: PickedFile | null,
): Promise<void> {
  if (!cover) return;
  const file = await services.fileStore.createFormPart(cover.uri);
  await api
    .call(setUploadCoverEndpoint, { params: { id }, fields: {}, file })
    .catch((error: unknown) => {
      showToast({ message: i18n.t('uploads:form.coverFailed', { cause: describeError(error) }) });
    });
}

async function startUpload(
  account: Account,
  id: string,
  values: UploadFormValues,
): Promise<Upload> {
  const files = listContentFiles(values);
  const background = isVideoType(values.type) ? values.background : null;
  const upload = await account.api.call(createUploadEndpoint, {
    body: {
      ...createUploadFields(values),
      id,
      type: values.type,
      fileSizesBytes: files.map((file) => file.sizeBytes),
      backgroundSizeBytes: background?.sizeBytes,
      hasRights: true,
    },
  });
  await sendCover(account, id, values.cover);
  await account
    .getService(createTransferQueue)
    .addTransfer(upload, compact([...files, background]));
  return upload;
}

async function saveChanges(
  account: Account,
  id: string,
  values: UploadFormValues,
): Promise<Upload> {
  await sendCover(account, id, values.cover);
  return account.api.call(editUploadEndpoint, { params: { id }, body: createUploadFields(values) });
}

/** Starts an upload, saves changes to existingUpload, or replaces it when the form has new files. */
export function useSubmitUpload(
  existingUpload: Upload | undefined,
): UseMutationResult<Upload, Error, UploadFormValues> {
  const account = useAccount();
  const lastAttempt = useRef<{ id: string; values: UploadFormValues }>(undefined);

  async function submitUpload(values: UploadFormValues): Promise<Upload> {
    if (existingUpload && !values.needsFiles)
      return saveChanges(account, existingUpload.id, values);

    // A retry keeps its id, in case the server received the attempt whose response was lost.
    const previous = lastAttempt.current;
    const id = previous && isEqual(previous.values, values) ? previous.id : createId();
    lastAttempt.current = { id, values };
    const upload = await startUpload(account, id, values);
    if (existingUpload) {
      await account.api
        .call(deleteUploadEndpoint, { params: { id: existingUpload.id } })
        .catch(showErrorToast);
    }
    return upload;
  }

  return useMutation({
    mutationFn: submitUpload,
    onSuccess: () => invalidateEndpoints(account.queryClient, UPLOAD_ENDPOINTS),
  });
}
