import type { Report } from '@cuebird/domain/works/report';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ClipCover } from '@/components/clips/ClipCover';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { MixPlayer } from '@/components/works/MixPlayer';
import { useTheme } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

/** A row that opens into the player of the learner's mix. */
export function MixCard({ report: { work, previousOverall } }: { report: Report }): ReactElement {
  const { t } = useTranslation('report');
  const { colors } = useTheme();
  const [isPlayerOpen, setIsPlayerOpen] = useState(false);
  const cover = <ClipCover clip={work.clip} variant="plain" width={96} aspectRatio={16 / 10} />;

  if (!work.mixUrl) {
    const isMixing = work.status === 'scoring';
    return (
      <Card style={styles.card}>
        {cover}
        <Column fill>
          <Text variant="row">{t(isMixing ? 'mix.mixing' : 'mix.unavailable')}</Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {work.clip.title}
          </Text>
        </Column>
        {isMixing && <ActivityIndicator aria-hidden color={colors.primary} />}
      </Card>
    );
  }
  if (isPlayerOpen) return <MixPlayer mixUrl={work.mixUrl} clip={work.clip} />;

  const gain = previousOverall === null ? 0 : (work.overall ?? 0) - previousOverall;
  return (
    <Card label={t('mix.watch')} style={styles.card} onPress={() => setIsPlayerOpen(true)}>
      {cover}
      <Column fill>
        <Text variant="row">{t('mix.watch')}</Text>
        <Text variant="caption" color={gain > 0 ? 'good' : 'muted'} numberOfLines={2}>
          {gain > 0 ? t('mix.gain', { count: gain }) : work.clip.title}
        </Text>
      </Column>
      <IconTile icon="play" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm + 2 },
});
