import type { PublicWork } from '@cuebird/domain/community/publications';
import { getScoreGrade } from '@cuebird/domain/scoring/scoreRules';
import { meanBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClipCover } from '@/components/clips/ClipCover';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/theme/tokens';

import { useIsItemSelected, useOpenCommunityItem } from './useOpenCommunityItem';
import { WorkLikeButton } from './WorkLikeButton';

export function PublicWorkCard({ work }: { work: PublicWork }): ReactElement {
  const { t } = useTranslation('community');
  const openItem = useOpenCommunityItem();
  const names = work.performers.map((performer) => performer.displayName).join(' & ');
  const score = Math.round(meanBy(work.performers, (performer) => performer.overall));
  return (
    <Card isSelected={useIsItemSelected(work.id)} style={styles.card}>
      <Touchable
        label={t('works.cardLabel', { title: work.clip.title, names, score })}
        onPress={() => openItem({ kind: 'work', id: work.id })}
      >
        <ClipCover clip={work.clip} variant="thumbnail" aspectRatio={4 / 3} style={styles.cover}>
          <View style={styles.score}>
            <Badge tint={getScoreGrade(score)} icon="star" label={String(score)} />
          </View>
        </ClipCover>
        <Text weight="semibold" numberOfLines={1} style={styles.title}>
          {work.clip.title}
        </Text>
      </Touchable>
      <Row gap="xs" style={styles.footer}>
        <Row>
          {work.performers.map(({ id, avatarId }) => (
            <Avatar key={id} avatarId={avatarId} size={22} />
          ))}
        </Row>
        <Column fill>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {names}
          </Text>
        </Column>
        <WorkLikeButton work={work} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  cover: { borderRadius: 0 },
  score: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
  title: { paddingHorizontal: SPACING.sm + 2, paddingTop: SPACING.sm },
  footer: { paddingLeft: SPACING.sm + 2, paddingRight: SPACING.xs },
});
