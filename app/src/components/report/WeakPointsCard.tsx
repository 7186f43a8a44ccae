import { FAIR_SCORE_MIN } from '@cuebird/domain/scoring/scoreRules';
import type { Report } from '@cuebird/domain/works/report';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { Notice } from '@/components/ui/Notice';
import { createStylesHook } from '@/theme/theme';

import { WeakPointRow } from './WeakPointRow';

const COLLAPSED_COUNT = 3;

export function WeakPointsCard({ report }: { report: Report }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('report');
  const [shownCount, setShownCount] = useState(COLLAPSED_COUNT);

  const emptyNotice =
    (report.work.overall ?? 0) >= FAIR_SCORE_MIN
      ? ({ tint: 'good', icon: 'checkmark-circle', message: t('weakPoints.none') } as const)
      : ({ tint: 'fair', icon: 'ear', message: t('weakPoints.tooFewWords') } as const);

  return (
    <Card gap="xs">
      <CardHeader
        title={t('weakPoints.title')}
        note={report.weakPoints.length > 0 ? t('weakPoints.hint') : undefined}
      />
      {report.weakPoints.length === 0 && <Notice {...emptyNotice} />}
      <View>
        {report.weakPoints.slice(0, shownCount).map((weakPoint, index) => (
          <View key={weakPoint.soundId} style={index > 0 && styles.divided}>
            <WeakPointRow report={report} weakPoint={weakPoint} />
          </View>
        ))}
      </View>
      {report.weakPoints.length > shownCount && (
        <Button
          label={t('weakPoints.showAll', { count: report.weakPoints.length })}
          variant="plain"
          size="small"
          onPress={() => setShownCount(Infinity)}
        />
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  divided: { borderTopWidth: 1, borderColor: colors.border },
}));
