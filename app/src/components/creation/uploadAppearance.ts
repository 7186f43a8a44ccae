import type { UploadType } from '@cuebird/domain/uploads/limits';
import type { UploadState } from '@cuebird/domain/uploads/upload';

import type { IconName } from '@/components/ui/Icon';
import type { TintName } from '@/theme/theme';

export interface Appearance {
  icon: IconName;
  tint: TintName;
}

export const TYPE_APPEARANCES: Record<UploadType, Appearance> = {
  video: { icon: 'film-outline', tint: 'indigo' },
  short: { icon: 'phone-portrait-outline', tint: 'rose' },
  audio: { icon: 'headset-outline', tint: 'teal' },
  picturebook: { icon: 'book-outline', tint: 'amber' },
};

export const STATE_APPEARANCES: Record<UploadState, Appearance> = {
  uploading: { icon: 'cloud-upload', tint: 'primary' },
  processing: { icon: 'cog', tint: 'primary' },
  failed: { icon: 'alert-circle', tint: 'weak' },
  pending: { icon: 'time', tint: 'fair' },
  approved: { icon: 'checkmark-circle', tint: 'good' },
  rejected: { icon: 'close-circle', tint: 'weak' },
};
