import {
  listSplitOffsets,
  splitLine,
  suggestSplitOffset,
} from '@cuebird/domain/subtitles/lineEditing';
import type { SubtitleLine } from '@cuebird/domain/subtitles/subtitleLine';
import { formatTimecode } from '@cuebird/domain/subtitles/timecode';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

interface Props {
  /** Its text has at least one split offset. */
  line: SubtitleLine;
  onSplit(parts: SubtitleLine[]): void;
}

export function LineSplitter({ line, onSplit }: Props): ReactElement {
  const { t } = useTranslation('uploads');
  const offsets = listSplitOffsets(line.text);
  const [offsetIndex, setOffsetIndex] = useState(
    offsets.indexOf(suggestSplitOffset(line.text) ?? offsets[0]),
  );
  const parts = splitLine(line, offsets[offsetIndex]);
  return (
    <>
      <Card tint="primary">
        <Text variant="row">{parts[0].text}</Text>
      </Card>
      <Row gap="lg" justify="center">
        <IconButton
          variant="soft"
          icon="chevron-back"
          label={t('lineSheet.splitEarlier')}
          isDisabled={offsetIndex === 0}
          onPress={() => setOffsetIndex(offsetIndex - 1)}
        />
        <Row gap="xs">
          <Icon name="cut-outline" color="muted" />
          <Text color="muted" isTabular>
            {formatTimecode(parts[1].startMs)}
          </Text>
        </Row>
        <IconButton
          variant="soft"
          icon="chevron-forward"
          label={t('lineSheet.splitLater')}
          isDisabled={offsetIndex === offsets.length - 1}
          onPress={() => setOffsetIndex(offsetIndex + 1)}
        />
      </Row>
      <Card tint="primary">
        <Text variant="row">{parts[1].text}</Text>
      </Card>
      <Button label={t('lineSheet.splitHere')} onPress={() => onSplit(parts)} />
    </>
  );
}
