import type { DroppedCue } from '@cuebird/domain/subtitles/subtitleLine';
import { formatTimecode } from '@cuebird/domain/subtitles/timecode';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

/** Rolling captions drop thousands of cues, so the sheet shows them in batches. */
const BATCH_SIZE = 50;

export function DroppedCuesNotice({ droppedCues }: { droppedCues: DroppedCue[] }): ReactElement {
  const { t } = useTranslation('uploads');
  const [shownCount, setShownCount] = useState(0);
  const showMore = (): void => setShownCount(shownCount + BATCH_SIZE);
  return (
    <>
      <Notice
        icon="funnel"
        message={t('dropped.count', { count: droppedCues.length })}
        action={{ label: t('dropped.view'), onPress: showMore }}
      />
      <Sheet isVisible={shownCount > 0} title={t('dropped.title')} onClose={() => setShownCount(0)}>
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
    </>
  );
}
