import type { DroppedCue } from '@cuebird/domain/subtitles/subtitleLine';
import { formatTimecode } from '@cuebird/domain/subtitles/timecode';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

/** Rolling captions drop thousands of cues, so the sheet shows them in batches. */
const BATCH_SIZE = 50;

interface Props {
  droppedCues: DroppedCue[];
  onClose(): void;
}

export function DroppedCuesSheet({ droppedCues, onClose }: Props): ReactElement {
  const { t } = useTranslation('uploads');
  const [shownCount, setShownCount] = useState(BATCH_SIZE);
  const showMore = (): void => setShownCount(shownCount + BATCH_SIZE);
  return (
    <Sheet isVisible title={t('dropped.title')} onClose={onClose}>
      {droppedCues.slice(0, shownCount).map((cue, index) => (
        <Card key={index} tint="neutral" gap="xs">
          <Text variant="label" color="muted">
            {cue.startMs !== null && `${formatTimecode(cue.startMs)} · `}
            {t(`dropped.reasons.${cue.reason}`)}
          </Text>
          <Text>{cue.text}</Text>
        </Card>
      ))}
      {shownCount < droppedCues.length && (
        <Button variant="soft" label={t('dropped.showMore')} onPress={showMore} />
      )}
    </Sheet>
  );
}
