import { FAIR_SCORE_MIN } from '@cuebird/domain/scoring/scoreRules';
import { getSoundGuide } from '@cuebird/domain/sounds/soundGuide';
import type { Report } from '@cuebird/domain/works/report';
import type { WeakPoint } from '@cuebird/domain/works/weakPoints';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScoredSpelling } from '@/components/scoring/ScoredSpelling';
import { SoundTile } from '@/components/scoring/SoundTile';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

import { WeakPointSheet } from './WeakPointSheet';

const COLLAPSED_COUNT = 5;

export function WeakPointsCard({ report }: { report: Report }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('report');
  const [openWeakPoint, setOpenWeakPoint] = useState<WeakPoint>();
  const [shownCount, setShownCount] = useState(COLLAPSED_COUNT);
  const { lang } = report.work.clip;

  const emptyNotice =
    (report.work.overall ?? 0) >= FAIR_SCORE_MIN
      ? ({ tint: 'good', icon: 'checkmark-circle', message: t('weakPoints.none') } as const)
      : ({ tint: 'fair', icon: 'ear', message: t('weakPoints.tooFewWords') } as const);

  function describeWeakPoint({ heardAs, occurrenceCount }: WeakPoint): string {
    const verdict = heardAs
      ? t('weakPoints.heardAs', { sound: getSoundGuide(lang, heardAs).notation })
      : t('weakPoints.unclear');
    return `${verdict} · ${t('weakPoints.times', { count: occurrenceCount })}`;
  }

  return (
    <Card gap="xs">
      <Text role="heading" variant="row">
        {t('weakPoints.title')}
      </Text>
      {report.weakPoints.length === 0 && <Notice {...emptyNotice} />}
      <View>
        {report.weakPoints.slice(0, shownCount).map((weakPoint, index) => {
          const { notation } = getSoundGuide(lang, weakPoint.soundId);
          return (
            <Touchable
              key={weakPoint.soundId}
              label={t('weakPoints.rowLabel', { sound: notation, score: weakPoint.score })}
              style={[styles.row, index > 0 && styles.divided]}
              onPress={() => setOpenWeakPoint(weakPoint)}
            >
              <SoundTile notation={notation} score={weakPoint.score} />
              <Column fill gap="xs">
                <Row wrap style={styles.examples}>
                  {weakPoint.examples.map((example) => (
                    <ScoredSpelling
                      key={example.wordText}
                      variant="row"
                      spelling={example.wordReading ?? example.wordText}
                      sounds={[example]}
                    />
                  ))}
                </Row>
                <Text variant="caption" color="muted">
                  {describeWeakPoint(weakPoint)}
                </Text>
              </Column>
              <Text variant="row" weight="bold" isTabular>
                {weakPoint.score}
              </Text>
              <IconTile icon="play" size={34} />
            </Touchable>
          );
        })}
      </View>
      {report.weakPoints.length > shownCount && (
        <Button
          label={t('weakPoints.showAll', { count: report.weakPoints.length })}
          variant="plain"
          size="small"
          onPress={() => setShownCount(Infinity)}
        />
      )}
      {openWeakPoint && (
        <WeakPointSheet
          report={report}
          weakPoint={openWeakPoint}
          summary={describeWeakPoint(openWeakPoint)}
          onClose={() => setOpenWeakPoint(undefined)}
        />
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  divided: { borderTopWidth: 1, borderColor: colors.border },
  examples: { columnGap: SPACING.md },
}));
