import type { SeriesEpisode } from '@cuebird/domain/discovery/series';
import { getScoreGrade } from '@cuebird/domain/scoring/scoreRules';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ClipCover } from '@/components/clips/ClipCover';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/tokens';

interface Props {
  episode: SeriesEpisode;
  /** The chosen character. */
  speaker: string;
  isSelected: boolean;
  onPress(): void;
}

export function EpisodeCard({ episode, speaker, isSelected, onPress }: Props): ReactElement {
  const { t } = useTranslation('discovery');
  const role = episode.roles.find(({ name }) => name === speaker);
  const score = role?.bestScore ?? null;
  const position = t('episode', { number: episode.series?.episodeNumber });
  const roleText = role
    ? t('lineCount', { count: role.lineCount })
    : t('series.absent', { name: speaker });
  const labelParts = compact([
    position,
    episode.title,
    roleText,
    episode.isLocked && t('clip.lockedTitle'),
    score !== null && t('bestScore', { score }),
  ]);
  return (
    <Card
      label={labelParts.join(', ')}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.card}
    >
      <Row gap="md">
        <ClipCover clip={episode} variant="thumbnail" width={104} />
        <Column fill>
          <Text variant="label" color="accent">
            {position}
          </Text>
          <Text variant="row" numberOfLines={2}>
            {episode.title}
          </Text>
          <Text variant="caption" color="muted">
            {roleText} · {episode.level}
          </Text>
        </Column>
        {score === null ? (
          <Icon name="chevron-forward" color="muted" size={18} />
        ) : (
          <Badge label={String(score)} icon="checkmark" tint={getScoreGrade(score)} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.sm + 2 } });
