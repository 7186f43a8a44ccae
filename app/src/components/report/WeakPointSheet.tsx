import { getSoundLessonId } from '@cuebird/domain/lessons/lesson';
import { getSoundGuide, getSoundTip } from '@cuebird/domain/sounds/soundGuide';
import type { Report } from '@cuebird/domain/works/report';
import type { WeakPoint } from '@cuebird/domain/works/weakPoints';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScoredSpelling } from '@/components/scoring/ScoredSpelling';
import { ScoreRing } from '@/components/scoring/ScoreRing';
import { SoundTile } from '@/components/scoring/SoundTile';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';

import { CompareButtons } from './CompareButtons';

interface Props {
  report: Report;
  weakPoint: WeakPoint;
  summary: string;
  onClose(): void;
}

export function WeakPointSheet({ report, weakPoint, summary, onClose }: Props): ReactElement {
  const { t } = useTranslation('report');
  const navigation = useNavigation();
  const { selectText } = useFormat();
  const { lang } = report.work.clip;
  const guide = getSoundGuide(lang, weakPoint.soundId);
  const dubbedWords = weakPoint.examples.map(({ wordText }) => wordText.toLowerCase());
  const otherExamples = guide.examples.filter(
    ({ text }) => !dubbedWords.includes(text.toLowerCase()),
  );
  const articulation = selectText(guide.articulation);
  const tip = selectText(getSoundTip(lang, weakPoint.soundId, weakPoint.heardAs));

  function openLesson(): void {
    onClose();
    navigation.navigate('Lesson', { lessonId: getSoundLessonId(weakPoint.soundId), lang });
  }

  return (
    <Sheet isVisible onClose={onClose}>
      <Row gap="md">
        <SoundTile notation={guide.notation} score={weakPoint.score} />
        <Column fill>
          <Text role="heading" variant="section">
            {t('weakPoints.howToMakeIt')}
          </Text>
          <Text variant="caption" color="muted">
            {summary}
          </Text>
        </Column>
        <ScoreRing score={weakPoint.score} />
      </Row>
      <Text>{articulation}</Text>
      {!articulation.includes(tip) && <Notice icon="bulb" message={tip} />}
      <Text variant="label" color="muted">
        {t('weakPoints.inYourDub')}
      </Text>
      {weakPoint.examples.map((example) => (
        <Row key={example.wordText} wrap gap="sm" justify="space-between">
          <Column>
            <ScoredSpelling
              variant="section"
              spelling={example.wordReading ?? example.wordText}
              sounds={[example]}
            />
            {example.wordReading && example.wordReading !== example.wordText ? (
              <Text color="muted">{example.wordText}</Text>
            ) : null}
          </Column>
          <CompareButtons
            originalUrl={report.originalMediaUrl}
            originalRange={example.originalRange}
            takeUrl={example.takeAudioUrl}
            takeRange={example.takeRange}
          />
        </Row>
      ))}
      {otherExamples.length > 0 && (
        <Text variant="label" color="muted">
          {t('weakPoints.alsoIn')}
        </Text>
      )}
      <Row wrap gap="sm">
        {otherExamples.map(({ text, reading }) => (
          <Badge
            key={text}
            tint="neutral"
            label={reading && reading !== text ? `${text} ${reading}` : text}
          />
        ))}
      </Row>
      <Button
        label={t('weakPoints.practise', { sound: selectText(guide.name) })}
        onPress={openLesson}
      />
    </Sheet>
  );
}
