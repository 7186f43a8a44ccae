import type { Feature } from '../feature';
import { subtitleRoutes } from '../subtitles/routes';
import { cleanUpUploadsJob, deleteUploadFilesJob, deleteUploadsOfAccount } from './deleteUpload';
import { processUploadJob } from './processing/processUpload';
import { revokeMediaUrlsJob } from './revokeMediaUrls';
import { uploadRoutes } from './routes';
import { registerContentRoute } from './transfer/contentRoute';

export const uploadsFeature: Feature = {
  routes: [...subtitleRoutes, ...uploadRoutes],
  registerStreamingRoutes: registerContentRoute,
  jobs: [processUploadJob, revokeMediaUrlsJob, deleteUploadFilesJob, cleanUpUploadsJob],
  beforeAccountDeleted: deleteUploadsOfAccount,
};
