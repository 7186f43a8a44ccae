import type { UploadSummary } from '@cuebird/domain/uploads/upload';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/useFormat';

interface UploadTexts {
  /** The type, length and size. */
  summary: string;
  /** Why the upload failed or was rejected. */
  problem: string | null;
}

export function useUploadTexts(upload: UploadSummary): UploadTexts {
  const { t } = useTranslation('uploads');
  const { formatBytes, formatDurationMs } = useFormat();
  const { type, durationMs, failure } = upload;
  const duration = durationMs === null ? null : formatDurationMs(durationMs);
  const length = type === 'picturebook' ? t('pageCount', { count: upload.lineCount }) : duration;
  return {
    summary: compact([t(`types.${type}.name`), length, formatBytes(upload.sizeBytes)]).join(' · '),
    problem: failure ? t(`failures.${failure.code}`, { ...failure, duration }) : upload.reason,
  };
}
