import type { Clip, Line } from '@cuebird/domain/clips/clip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/tokens';

import { SpeakerAvatar } from './SpeakerAvatar';

/** The line that follows line, on a phone, which has no room for the whole dialogue. */
export function NextLinePreview({ clip, line }: { clip: Clip; line: Line }): ReactElement | null {
  const { t } = useTranslation('studio');
  const nextLine = clip.lines.at(line.index + 1);
  if (!nextLine) return null;
  return (
    <Row gap="sm" style={styles.row}>
      <SpeakerAvatar clip={clip} line={nextLine} size={30} />
      <Column fill>
        <Text variant="label" color="muted">
          {t('upNext')}
        </Text>
        <Text color="muted" numberOfLines={2}>
          {nextLine.text}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACING.lg } });
