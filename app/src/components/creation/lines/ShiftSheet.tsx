import { shiftLines } from '@cuebird/domain/subtitles/lineEditing';
import type { SubtitleLine } from '@cuebird/domain/subtitles/subtitleLine';
import { formatTimecode } from '@cuebird/domain/subtitles/timecode';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

const STEPS_MS = [-10_000, -1000, -100, 100, 1000, 10_000];

interface Props {
  /** At least one line. */
  lines: SubtitleLine[];
  onChange(lines: SubtitleLine[]): void;
  onPlayFirstLine?(): void;
  onClose(): void;
}

function formatSignedSeconds(timeMs: number): string {
  return `${timeMs < 0 ? '−' : '+'}${Math.abs(timeMs) / 1000}`;
}

export function ShiftSheet({ lines, onChange, onPlayFirstLine, onClose }: Props): ReactElement {
  const { t } = useTranslation(['uploads', 'common']);
  const [initialStartMs] = useState(lines[0].startMs);
  const { startMs } = lines[0];
  return (
    <Sheet isVisible title={t('shift.title')} onClose={onClose}>
      <Text color="muted">{t('shift.hint')}</Text>
      <Column align="center" aria-live="polite">
        <Text variant="display" isTabular>
          {t('shift.seconds', { seconds: formatSignedSeconds(startMs - initialStartMs) })}
        </Text>
        <Text variant="caption" color="muted" isTabular>
          {t('shift.firstLine', { time: formatTimecode(startMs) })}
        </Text>
      </Column>
      <Row gap="xs">
        {STEPS_MS.map((stepMs) => (
          <Button
            key={stepMs}
            fill
            variant="soft"
            size="small"
            style={styles.step}
            label={formatSignedSeconds(stepMs)}
            isDisabled={stepMs < 0 && startMs === 0}
            onPress={() => onChange(shiftLines(lines, stepMs))}
          />
        ))}
      </Row>
      {onPlayFirstLine && (
        <Button variant="plain" icon="play" label={t('shift.play')} onPress={onPlayFirstLine} />
      )}
      <Button label={t('common:done')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  step: { paddingHorizontal: 0 },
});
