import type { UploadType } from '@cuebird/domain/uploads/limits';
import { uploadTypeSchema } from '@cuebird/domain/uploads/upload';

import { CreationCenterScreen } from '@/components/creation/CreationCenterScreen';
import { EditUploadScreen } from '@/components/creation/EditUploadScreen';
import { NewUploadScreen } from '@/components/creation/NewUploadScreen';
import { UploadScreen } from '@/components/creation/UploadScreen';
import { ModerationScreen } from '@/components/moderation/ModerationScreen';
import { ReportReviewScreen } from '@/components/moderation/ReportReviewScreen';
import { UploadReviewScreen } from '@/components/moderation/UploadReviewScreen';

import type { ScreenDefinitions } from '../routes';

export type UploadParams = {
  /** selectedId is the upload shown beside the list on a wide screen. */
  CreationCenter: { selectedId?: string } | undefined;
  NewUpload: { type: UploadType };
  Upload: { uploadId: string };
  /** The `files` step replaces a failed upload with a new one that keeps its title and lines. */
  EditUpload: { uploadId: string; step?: 'lines' | 'files' };
  Moderation: undefined;
  UploadReview: { uploadId: string };
  ReportReview: { targetId: string };
};

export const uploadScreens: ScreenDefinitions<UploadParams> = {
  CreationCenter: { component: CreationCenterScreen, path: 'uploads' },
  NewUpload: {
    component: NewUploadScreen,
    path: 'uploads/new/:type',
    parse: { type: (value) => uploadTypeSchema.catch('video').parse(value) },
  },
  Upload: { component: UploadScreen, path: 'uploads/:uploadId' },
  EditUpload: { component: EditUploadScreen, path: 'uploads/:uploadId/edit' },
  Moderation: { component: ModerationScreen, path: 'moderation' },
  UploadReview: { component: UploadReviewScreen, path: 'moderation/uploads/:uploadId' },
  ReportReview: { component: ReportReviewScreen, path: 'moderation/reports/:targetId' },
};
