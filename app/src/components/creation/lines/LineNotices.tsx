import { findTimingProblem } from '@cuebird/domain/uploads/timing';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useFormat } from '@/i18n/useFormat';

import type { UploadFormValues } from '../form/uploadFormValues';

interface Props {
  sceneCount: number;
  onViewDroppedCues(): void;
}

/** What the creator should know about the lines before uploading them. */
export function LineNotices({ sceneCount, onViewDroppedCues }: Props): ReactElement {
  const { t } = useTranslation('uploads');
  const { formatDurationMs } = useFormat();
  const { control } = useFormContext<UploadFormValues>();
  const [lines, durationMs, droppedCues] = useWatch({
    control,
    name: ['lines', 'durationMs', 'droppedCues'],
  });
  const timingProblem = findTimingProblem(lines, durationMs);
  const duration = formatDurationMs(durationMs ?? lines.at(-1)?.endMs ?? 0);
  return (
    <>
      {timingProblem && (
        <Notice
          tint="weak"
          icon="alert-circle"
          message={t(`failures.${timingProblem}`, { duration })}
        />
      )}
      {sceneCount > 1 && !timingProblem && (
        <Notice icon="albums" message={t('lines.scenes', { count: sceneCount })} />
      )}
      {droppedCues.length > 0 && (
        <Notice
          icon="funnel"
          message={t('dropped.count', { count: droppedCues.length })}
          action={{ label: t('dropped.view'), onPress: onViewDroppedCues }}
        />
      )}
    </>
  );
}
