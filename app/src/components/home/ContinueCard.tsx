import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ClipCover } from '@/components/clips/ClipCover';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useDrafts } from '@/data/works';
import { SPACING } from '@/theme/tokens';

/** Resumes the learner's latest draft, and renders nothing without one. */
export function ContinueCard(): ReactElement | null {
  const { t } = useTranslation('discovery');
  const navigation = useNavigation();
  const draft = useDrafts().drafts.at(0);
  if (!draft) return null;

  const { clip, speaker, recordedLineCount, roleLineCount } = draft;
  const progressText = compact([
    speaker && t('home.asRole', { name: speaker }),
    t('home.draftProgress', { recordedCount: recordedLineCount, lineCount: roleLineCount }),
  ]).join(' · ');
  return (
    <Card
      label={`${t('home.continue')}: ${clip.title}, ${progressText}`}
      onPress={() => navigation.navigate('Studio', { clipId: clip.id, workId: draft.id })}
      style={styles.card}
    >
      <Row gap="md">
        <ClipCover clip={clip} variant="thumbnail" width={96} aspectRatio={4 / 3} />
        <Column fill gap="xs">
          <Column>
            <Text variant="label" color="accent">
              {t('home.continue')}
            </Text>
            <Text variant="row" numberOfLines={1}>
              {clip.title}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {progressText}
            </Text>
          </Column>
          <ProgressBar
            label={progressText}
            progress={recordedLineCount / roleLineCount}
            height={5}
          />
        </Column>
        <IconTile icon="mic" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.sm + 2 } });
