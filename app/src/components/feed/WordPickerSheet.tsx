import type { Line, LineWord } from '@cuebird/domain/clips/clip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';

import { FeedLine } from './FeedLine';

interface Props {
  lines: Line[];
  isVisible: boolean;
  onWordPress(line: Line, word: LineWord): void;
  onClose(): void;
}

export function WordPickerSheet({ lines, onWordPress, ...sheetProps }: Props): ReactElement {
  const { t } = useTranslation('discovery');
  return (
    <Sheet title={t('feed.addWordTitle')} {...sheetProps}>
      {lines.map((line) => (
        <Card key={line.index} tint="neutral">
          <FeedLine line={line} variant="section" onWordPress={onWordPress} />
        </Card>
      ))}
    </Sheet>
  );
}
