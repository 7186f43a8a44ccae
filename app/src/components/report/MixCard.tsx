import type { Report } from '@cuebird/domain/works/report';
import { use, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ClipCover } from '@/components/clips/ClipCover';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { DetailPaneContext } from '@/components/ui/SplitView';
import { Text } from '@/components/ui/Text';
import { MixPlayer } from '@/components/works/MixPlayer';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

const COVER_SIZES = { row: { width: 96, aspectRatio: 16 / 10 }, poster: { aspectRatio: 2 } };

/** Opens into the player of the learner's mix. It is a poster where there is room, else a row. */
export function MixCard({ report: { work, previousOverall } }: { report: Report }): ReactElement {
  const { t } = useTranslation('report');
  const { colors } = useTheme();
  const isInDetailPane = use(DetailPaneContext);
  const isPoster = useLayout().isTablet && !isInDetailPane;
  const [isPlayerOpen, setIsPlayerOpen] = useState(false);
  if (work.mixUrl && isPlayerOpen) return <MixPlayer mixUrl={work.mixUrl} clip={work.clip} />;

  const isMixing = !work.mixUrl && work.status === 'scoring';
  const missingMixTitle = t(isMixing ? 'mix.mixing' : 'mix.unavailable');
  const scoreIncrease = previousOverall === null ? 0 : (work.overall ?? 0) - previousOverall;
  const cardStyle = [styles.card, !isPoster && styles.row];
  const content = (
    <>
      <ClipCover clip={work.clip} variant="plain" {...COVER_SIZES[isPoster ? 'poster' : 'row']} />
      <Row gap="md" fill={!isPoster} style={isPoster && styles.caption}>
        <Column fill>
          <Text variant="row">{work.mixUrl ? t('mix.watch') : missingMixTitle}</Text>
          <Text variant="caption" color={scoreIncrease > 0 ? 'good' : 'muted'} numberOfLines={2}>
            {scoreIncrease > 0 ? t('mix.gain', { count: scoreIncrease }) : work.clip.title}
          </Text>
        </Column>
        {isMixing && <ActivityIndicator aria-hidden color={colors.primary} />}
        {work.mixUrl ? <Icon name="play-circle" color="primary" size={46} /> : null}
      </Row>
    </>
  );
  if (!work.mixUrl) return <Card style={cardStyle}>{content}</Card>;
  return (
    <Card label={t('mix.watch')} style={cardStyle} onPress={() => setIsPlayerOpen(true)}>
      {content}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm + 2 },
  row: { flexDirection: 'row', alignItems: 'center' },
  caption: { paddingLeft: SPACING.xs + 2 },
});
