import {
  createUploadEndpoint,
  deleteUploadEndpoint,
  editUploadEndpoint,
  getStorageUsageEndpoint,
  getUploadEndpoint,
  listUploadsEndpoint,
  setUploadCoverEndpoint,
} from '@cuebird/domain/uploads/endpoints';

import { defineRoute } from '../http/route';
import { createUpload } from './createUpload';
import { deleteUpload } from './deleteUpload';
import { editUpload, setUploadCover } from './editUpload';
import { describeUpload, getStorageUsage, getUpload, listUploads } from './uploadQueries';

export const uploadRoutes = [
  defineRoute(createUploadEndpoint, async (context, { learner, body }) =>
    describeUpload(context, await createUpload(context, learner, body)),
  ),
  defineRoute(listUploadsEndpoint, (context, { learner, query }) =>
    listUploads(context, learner, query),
  ),
  defineRoute(getStorageUsageEndpoint, (context, { learner }) =>
    getStorageUsage(context, context.database, learner.id),
  ),
  defineRoute(getUploadEndpoint, (context, { learner, params }) =>
    getUpload(context, learner, params.id),
  ),
  defineRoute(editUploadEndpoint, async (context, { learner, params, body }) =>
    describeUpload(context, await editUpload(context, learner, params.id, body)),
  ),
  defineRoute(setUploadCoverEndpoint, async (context, { learner, params, file }) =>
    describeUpload(context, await setUploadCover(context, learner, params.id, file.bytes)),
  ),
  defineRoute(deleteUploadEndpoint, (context, { learner, params }) =>
    deleteUpload(context, learner.id, params.id),
  ),
];
