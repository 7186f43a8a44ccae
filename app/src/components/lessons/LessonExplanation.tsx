import type { Lesson } from '@cuebird/domain/lessons/lesson';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';
import { createStylesHook } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

import { ToneContour } from './ToneContour';

export function LessonExplanation({ lesson }: { lesson: Lesson }): ReactElement {
  const { t } = useTranslation('lessons');
  const { selectText } = useFormat();
  const styles = useStyles();
  const explanation = <Text>{selectText(lesson.explanation)}</Text>;

  if (lesson.soundKind) {
    return (
      <Row gap="lg">
        <Column fill gap="xs">
          <Text variant="label" color="accent">
            {t('articulation')}
          </Text>
          <Text variant="row">{selectText(lesson.rule)}</Text>
          {explanation}
        </Column>
        <ToneContour lessonId={lesson.id} />
      </Row>
    );
  }
  return (
    <Column gap="md">
      {explanation}
      <Column gap="xs" style={styles.rule}>
        <Text variant="label" color="accent">
          {t('rule')}
        </Text>
        {selectText(lesson.rule)
          .split(/ · |；/)
          .map((part) => (
            <Text key={part} weight="semibold">
              {part}
            </Text>
          ))}
      </Column>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  rule: { padding: SPACING.md, borderRadius: RADIUS.small, backgroundColor: colors.inset },
}));
