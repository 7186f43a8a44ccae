import { addDays, type LocalDate } from '@cuebird/domain/localDate';
import type { Forecast } from '@cuebird/domain/word-plan/forecast';
import { chunk, meanBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/useLayout';
import { createStylesHook, useTheme } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

import { usePlanDateFormat } from './usePlanDateFormat';

const MAX_BAR_COUNT = 45;
const BAR_WIDTH_RATIO = 0.8;
const REVIEW_OPACITY = 0.4;

interface Props {
  forecast: Forecast;
  today: LocalDate;
}

export function ForecastCard({ forecast, today }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('wordPlan');
  const { colors } = useTheme();
  const formatPlanDate = usePlanDateFormat();
  const { isTablet, isSplit } = useLayout();
  const tabletHeight = isSplit ? 120 : 240;
  const height = isTablet ? tabletHeight : 72;
  const { dayLoads } = forecast;
  const bars = chunk(dayLoads, Math.ceil(dayLoads.length / MAX_BAR_COUNT)).map((loads) => ({
    newCount: meanBy(loads, (load) => load.newCount),
    totalCount: meanBy(loads, (load) => load.newCount + load.reviewCount),
  }));
  const maxCount = Math.max(1, ...bars.map((bar) => bar.totalCount));
  const summary = t('forecast.summary', {
    newCount: dayLoads[0].newCount,
    reviewCount: forecast.reviewsPerDay,
  });

  // One path for each series, so that a slider drag updates two views instead of ninety.
  const buildPath = (series: 'newCount' | 'totalCount'): string =>
    bars
      .map((bar, index) => `M${index} ${maxCount}h${BAR_WIDTH_RATIO}v${-bar[series]}H${index}z`)
      .join('');

  return (
    <Card gap="sm">
      <CardHeader title={t('forecast.title')}>
        <Row gap="xs">
          <View style={styles.dot} />
          <Text variant="caption" color="muted">
            {t('forecast.new')}
          </Text>
          <View style={[styles.dot, styles.reviewDot]} />
          <Text variant="caption" color="muted">
            {t('forecast.reviews')}
          </Text>
        </Row>
      </CardHeader>
      <Column gap="xs" aria-hidden>
        <Svg
          width="100%"
          height={height}
          viewBox={`0 0 ${bars.length} ${maxCount}`}
          preserveAspectRatio="none"
        >
          <Path d={buildPath('totalCount')} fill={colors.primary} fillOpacity={REVIEW_OPACITY} />
          <Path d={buildPath('newCount')} fill={colors.primary} />
        </Svg>
        <Row justify="space-between">
          <Text variant="caption" color="muted">
            {t('forecast.today')}
          </Text>
          {[Math.floor(dayLoads.length / 2), dayLoads.length - 1].map((dayIndex) => (
            <Text key={dayIndex} variant="caption" color="muted">
              {formatPlanDate(addDays(today, dayIndex))}
            </Text>
          ))}
        </Row>
      </Column>
      <Text variant="caption">{summary}</Text>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
  reviewDot: { marginLeft: SPACING.xs, opacity: REVIEW_OPACITY },
}));
