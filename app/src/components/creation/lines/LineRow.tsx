import type { SubtitleLine } from '@cuebird/domain/subtitles/subtitleLine';
import { formatTimecode } from '@cuebird/domain/subtitles/timecode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

interface Props {
  line: SubtitleLine;
  lineNumber: number;
  isCurrent: boolean;
  /** Marks a line that starts after the media has ended. */
  isPastEnd?: boolean;
  onPlay?(): void;
  onEdit?(): void;
}

function formatTenths(timeMs: number): string {
  return formatTimecode(Math.round(timeMs / 100) * 100);
}

export function LineRow({
  line,
  lineNumber,
  isCurrent,
  isPastEnd,
  onPlay,
  onEdit,
}: Props): ReactElement {
  const { t } = useTranslation('uploads');
  const content = (
    <Row gap="sm" style={styles.content}>
      <Column fill>
        <Row gap="sm">
          {isPastEnd && <Icon name="alert-circle" color="weak" size={15} />}
          <Text
            variant="caption"
            color={isPastEnd ? 'weak' : 'muted'}
            isTabular
            style={styles.time}
          >
            {formatTenths(line.startMs)} – {formatTenths(line.endMs)}
          </Text>
          <Text variant="caption" weight="semibold" color="accent" numberOfLines={1}>
            {line.speaker}
          </Text>
        </Row>
        <Text>{line.text}</Text>
        {line.translation !== '' && (
          <Text variant="caption" color="muted">
            {line.translation}
          </Text>
        )}
      </Column>
      {onEdit && <Icon name="create-outline" color="muted" />}
    </Row>
  );
  return (
    <Card isSelected={isCurrent} style={styles.card}>
      <Row gap="md">
        {onPlay && (
          <IconButton
            variant="soft"
            icon="play"
            size={36}
            label={t('lines.play', { number: lineNumber })}
            onPress={onPlay}
          />
        )}
        <Column fill>
          {onEdit ? (
            <Touchable
              label={t('lines.edit', { number: lineNumber, text: line.text })}
              onPress={() => onEdit()}
            >
              {content}
            </Touchable>
          ) : (
            content
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.md },
  content: { minHeight: MIN_TOUCH_SIZE },
  time: { flexShrink: 0 },
});
