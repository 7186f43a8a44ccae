import { calculateSeriesProgress, type Series } from '@cuebird/domain/discovery/series';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClipCover } from '@/components/clips/ClipCover';
import { TranslatedTitle } from '@/components/clips/TranslatedTitle';
import { Column } from '@/components/ui/Column';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';
import { createStylesHook } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

const BANNER_ASPECT_RATIO = 2.2;

export function SeriesHeader({ series }: { series: Series }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('discovery');
  const { selectText } = useFormat();
  const { episodeCount, dubbedEpisodeCount, nextEpisode } = calculateSeriesProgress(
    series.episodes,
  );
  const progressText = t('series.progress', {
    dubbedCount: dubbedEpisodeCount,
    total: episodeCount,
  });
  return (
    <View style={styles.card}>
      <ClipCover
        clip={nextEpisode}
        variant="plain"
        aspectRatio={BANNER_ASPECT_RATIO}
        style={styles.banner}
      />
      <Column gap="xs" style={styles.body}>
        <TranslatedTitle title={series.title} translations={series.titleTranslations} />
        <Text color="muted">{selectText(series.description)}</Text>
        <Row gap="md">
          <Column fill>
            <ProgressBar
              label={progressText}
              progress={dubbedEpisodeCount / episodeCount}
              tint={dubbedEpisodeCount === episodeCount ? 'good' : 'primary'}
            />
          </Column>
          <Text variant="caption" weight="semibold">
            {progressText}
          </Text>
        </Row>
      </Column>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: colors.card },
  banner: { borderRadius: 0 },
  body: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
