import { getSoundGuide } from '@cuebird/domain/sounds/soundGuide';
import type { Report } from '@cuebird/domain/works/report';
import type { WeakPoint } from '@cuebird/domain/works/weakPoints';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScoredSpelling } from '@/components/scoring/ScoredSpelling';
import { SoundTile } from '@/components/scoring/SoundTile';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/i18n/useFormat';
import { SPACING } from '@/theme/tokens';

import { useExcerptPlayer } from './useExcerptPlayer';
import { WeakPointSheet } from './WeakPointSheet';

interface Props {
  report: Report;
  weakPoint: WeakPoint;
}

/** Opens the advice for a sound. Its button plays the weakest example: original, then take. */
export function WeakPointRow({ report, weakPoint }: Props): ReactElement {
  const { t } = useTranslation('report', { keyPrefix: 'weakPoints' });
  const { selectText } = useFormat();
  const playExcerpt = useExcerptPlayer();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { soundId, score, heardAs, occurrenceCount, examples } = weakPoint;
  const { lang } = report.work.clip;
  const { notation, name } = getSoundGuide(lang, soundId);
  const diagnosis = heardAs
    ? t('heardAs', { sound: selectText(getSoundGuide(lang, heardAs).name) })
    : t('unclear');
  const summary = `${diagnosis} · ${t('times', { count: occurrenceCount })}`;

  async function playComparison(): Promise<void> {
    const [{ originalRange, takeAudioUrl, takeRange }] = examples;
    const { originalMediaUrl } = report;
    const outcome = originalMediaUrl && (await playExcerpt(originalMediaUrl, originalRange));
    if (outcome !== 'stopped') await playExcerpt(takeAudioUrl, takeRange);
  }

  return (
    <Row gap="md">
      <Touchable
        label={t('rowLabel', { sound: selectText(name), score })}
        style={styles.summary}
        onPress={() => setIsSheetVisible(true)}
      >
        <SoundTile notation={notation} score={score} />
        <Column fill gap="xs">
          <Row wrap style={styles.examples}>
            {examples.map((example, index) => (
              <ScoredSpelling
                key={example.wordText}
                variant="row"
                spelling={
                  (example.wordReading ?? example.wordText) +
                  (index < examples.length - 1 ? ',' : '')
                }
                sounds={[example]}
              />
            ))}
          </Row>
          <Text variant="caption" color="muted">
            {summary}
          </Text>
        </Column>
        <Text variant="row" weight="bold" isTabular>
          {score}
        </Text>
      </Touchable>
      <IconButton
        label={t('compare', { word: examples[0].wordText })}
        icon="play"
        variant="soft"
        size={34}
        onPress={playComparison}
      />
      {isSheetVisible && (
        <WeakPointSheet
          report={report}
          weakPoint={weakPoint}
          summary={summary}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  examples: { columnGap: SPACING.xs },
});
