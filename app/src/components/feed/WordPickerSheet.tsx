import type { Clip } from '@cuebird/domain/clips/clip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAddClipWord } from '@/components/clips/useAddClipWord';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';

import { FeedLine } from './FeedLine';

interface Props {
  clip: Clip;
  onClose(): void;
}

export function WordPickerSheet({ clip, onClose }: Props): ReactElement {
  const { t } = useTranslation('discovery');
  const addWord = useAddClipWord(clip);
  return (
    <Sheet isVisible title={t('feed.addWordTitle')} onClose={onClose}>
      {clip.lines.map((line) => (
        <Card key={line.index} tint="neutral">
          <FeedLine line={line} variant="section" onWordPress={addWord} />
        </Card>
      ))}
    </Sheet>
  );
}
