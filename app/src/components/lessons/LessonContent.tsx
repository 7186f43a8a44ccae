import { getStudyLanguage, type LearningLanguage } from '@cuebird/domain/languages';
import type { Lesson } from '@cuebird/domain/lessons/lesson';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Grid } from '@/components/ui/Grid';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useActivityTimer } from '@/hooks/useActivityTimer';
import { useLayout } from '@/hooks/useLayout';
import { useSpeech } from '@/hooks/useSpeech';
import { useFormat } from '@/i18n/useFormat';

import { LessonBadge } from './LessonBadge';
import { LessonExplanation } from './LessonExplanation';
import { PhraseCard } from './PhraseCard';

/** Longer examples are rows. A kana or a Chinese character is about two Latin letters wide. */
const MAX_TILE_LENGTHS = { en: 6, ja: 3, zh: 3 };

interface Props {
  lang: LearningLanguage;
  lesson: Lesson;
}

export function LessonContent({ lang, lesson }: Props): ReactElement {
  const { t } = useTranslation(['lessons', 'common']);
  const { selectText } = useFormat();
  const { isTablet } = useLayout();
  const { voiceStatus, speak } = useSpeech(lang);
  const onHear = voiceStatus === 'available' ? speak : undefined;
  useActivityTimer(lesson.module);

  const { examples, contrasts } = lesson;
  const hasTiles = examples.every(
    ({ text }) => text.length <= MAX_TILE_LENGTHS[getStudyLanguage(lang)],
  );
  const phoneColumnCount = examples.length === 4 ? 2 : 3;
  // Kana stand in rows of five vowels.
  const isKanaChart = lang === 'ja' && lesson.module === 'alphabet';
  const tileColumnCount = isTablet || isKanaChart ? Math.min(examples.length, 5) : phoneColumnCount;

  return (
    <>
      <Card tint="primary">
        <Row gap="lg">
          <LessonBadge text={lesson.badge} size={76} isSolid />
          <Column fill gap="xs">
            <Text variant="label" color="accent">
              {[t(`modules.${lesson.module}`), lesson.level].filter(Boolean).join(' · ')}
            </Text>
            <Text role="heading" variant="headline">
              {selectText(lesson.title)}
            </Text>
          </Column>
        </Row>
      </Card>
      <Card>
        <LessonExplanation lesson={lesson} />
      </Card>

      <SectionHeader title={t('examples')} />
      <Grid columnCount={hasTiles ? tileColumnCount : 1} gap="sm">
        {examples.map((phrase) => (
          <PhraseCard
            key={phrase.text}
            phrase={phrase}
            layout={hasTiles ? 'tile' : 'row'}
            onHear={onHear}
          />
        ))}
      </Grid>

      {contrasts.length > 0 && <SectionHeader title={t('contrasts')} />}
      {contrasts.map((phrases, index) => (
        <Grid key={index} columnCount={phrases.length} gap="sm">
          {phrases.map((phrase) => (
            <PhraseCard
              key={phrase.text}
              phrase={phrase}
              layout={phrases.length > 2 ? 'tile' : 'row'}
              onHear={onHear}
            />
          ))}
        </Grid>
      ))}
      {voiceStatus === 'missing' && (
        <Notice
          tint="fair"
          icon="volume-mute"
          message={t('voiceMissing', { language: t(`common:languages.${lang}`) })}
        />
      )}
    </>
  );
}
