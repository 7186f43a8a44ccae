import type { Upload } from '@cuebird/domain/uploads/upload';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TranscriptView } from '@/components/creation/lines/TranscriptView';
import {
  listOutputSegments,
  useSegmentPlayback,
} from '@/components/creation/lines/useSegmentPlayback';
import { UploadStateBadge } from '@/components/creation/UploadStateBadge';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Column } from '@/components/ui/Column';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';

import { QueuedUploadSummary } from './QueuedUploadSummary';

/** Everything that an approval makes public: each scene, its background track and the lines. */
export function UploadEvidence({ upload }: { upload: Upload }): ReactElement {
  const { t } = useTranslation(['moderation', 'uploads']);
  const { api } = useAccount();
  const scenes = listOutputSegments(api, upload).map((segment, index) => ({
    ...segment,
    label: t('uploads:sceneNumber', { number: index + 1 }),
  }));
  const backgrounds = compact(
    upload.outputs.map(
      (output, index) =>
        output.backgroundUrl !== null && {
          ...output,
          uri: api.resolveUrl(output.backgroundUrl),
          label: t('backgroundNumber', { number: index + 1 }),
        },
    ),
  );
  const segments = [...scenes, ...backgrounds];
  const segmentPlayback = useSegmentPlayback(segments);

  return (
    <TranscriptView
      lines={upload.lines}
      segmentPlayback={segmentPlayback}
      isAudio={upload.type === 'audio' || segmentPlayback.segmentIndex >= scenes.length}
      scenes={scenes}
      header={
        <Column gap="sm">
          {segments.length > 1 && (
            <ChipGroup
              options={segments.map(({ label }, index) => ({ value: index, label }))}
              value={segmentPlayback.segmentIndex}
              onChange={segmentPlayback.selectSegment}
            />
          )}
          <Card>
            <QueuedUploadSummary upload={upload} />
            {upload.state !== 'pending' && <UploadStateBadge state={upload.state} />}
            {upload.reason !== null && <Text variant="caption">{upload.reason}</Text>}
          </Card>
        </Column>
      }
    />
  );
}
