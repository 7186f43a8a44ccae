import { getScoreGrade } from '@cuebird/domain/scoring/scoreRules';
import type { LineReport, Report } from '@cuebird/domain/works/report';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScoredLineText } from '@/components/scoring/ScoredLineText';
import { Badge } from '@/components/ui/Badge';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { CompareButtons } from './CompareButtons';

function FluencyNotes({
  lineReport: { wordScores, pauses },
}: {
  lineReport: LineReport;
}): ReactElement | null {
  const { t } = useTranslation('report');
  const omittedWords = wordScores
    .filter((word) => word.timeRange === null)
    .map((word) => word.text);
  if (pauses.length === 0 && omittedWords.length === 0) return null;
  return (
    <Column gap="xs" align="flex-start">
      {pauses.map(({ afterWordIndex, durationMs }) => (
        <Badge
          key={afterWordIndex}
          tint="fair"
          icon="pause"
          label={t('pausedAfter', {
            word: wordScores[afterWordIndex].text,
            seconds: (durationMs / 1000).toFixed(1),
          })}
        />
      ))}
      {omittedWords.length > 0 && (
        <Text variant="caption" color="weak">
          {t('omitted', { words: omittedWords.join(', ') })}
        </Text>
      )}
    </Column>
  );
}

export function LineScoresCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation('report');
  const [openLineIndex, setOpenLineIndex] = useState<number>();
  return (
    <ListCard>
      <Text role="heading" variant="row" style={styles.title}>
        {t('lineByLine')}
      </Text>
      {report.lines.map((lineReport) => {
        const { line, score } = lineReport;
        const isOpen = line.index === openLineIndex;
        return (
          <Column key={line.index} gap="sm" style={styles.line}>
            <Touchable
              label={t('lineLabel', { text: line.text, score })}
              aria-expanded={isOpen}
              onPress={() => setOpenLineIndex(isOpen ? undefined : line.index)}
            >
              <Row gap="sm" style={styles.summary}>
                <Column fill>
                  <ScoredLineText variant="row" line={line} wordScores={lineReport.wordScores} />
                </Column>
                <Text variant="section" color={getScoreGrade(score)} isTabular>
                  {score}
                </Text>
                <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="muted" size={16} />
              </Row>
            </Touchable>
            <FluencyNotes lineReport={lineReport} />
            {isOpen && (
              <CompareButtons
                originalUrl={report.originalMediaUrl}
                originalRange={line}
                takeUrl={lineReport.takeAudioUrl}
                takeRange={lineReport.speechRange}
              />
            )}
          </Column>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: SPACING.lg, paddingBottom: SPACING.md },
  line: { paddingVertical: SPACING.sm },
  summary: { minHeight: MIN_TOUCH_SIZE },
});
