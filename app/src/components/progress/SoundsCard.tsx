import { getSoundLessonId } from '@cuebird/domain/lessons/lesson';
import { getSoundGuide, listSoundGuides } from '@cuebird/domain/sounds/soundGuide';
import type { SoundTrend, WeeklyReport } from '@cuebird/domain/study-plan/weeklyReport';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { Column } from '@/components/ui/Column';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/data/profile';
import { useTheme } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

export function SoundsCard({
  improvedSounds,
  weakSounds,
}: Pick<WeeklyReport, 'improvedSounds' | 'weakSounds'>): ReactElement {
  const { t } = useTranslation('progress');
  const { tints } = useTheme();
  const navigation = useNavigation();
  const { learnLang } = useProfile();

  function renderSounds(title: string, sounds: SoundTrend[], tint: 'good' | 'fair'): ReactNode {
    if (sounds.length === 0) return null;
    return (
      <Column>
        <Text role="heading" variant="label" color={tint}>
          {title}
        </Text>
        {sounds.map(({ soundId, score, previousScore }) => {
          const { notation, examples } = getSoundGuide(learnLang, soundId);
          // Both accents share their statistics, and one sound is only British.
          const hasLesson = listSoundGuides(learnLang).some((guide) => guide.soundId === soundId);
          return (
            <ListRow
              key={soundId}
              leading={
                <View style={[styles.notation, { backgroundColor: tints[tint].soft }]}>
                  <Text variant="row" color={tint} align="center">
                    {notation}
                  </Text>
                </View>
              }
              title={examples
                .slice(0, 2)
                .map((example) => example.text)
                .join(', ')}
              subtitle={
                previousScore === null ? undefined : t('sounds.previous', { score: previousScore })
              }
              trailing={
                <Text variant="section" isTabular>
                  {score}
                </Text>
              }
              onPress={
                hasLesson
                  ? () => navigation.navigate('Lesson', { lessonId: getSoundLessonId(soundId) })
                  : undefined
              }
            />
          );
        })}
      </Column>
    );
  }

  return (
    <Card>
      <CardHeader title={t('sounds.title')} />
      {improvedSounds.length + weakSounds.length === 0 && (
        <Text color="muted">{t('sounds.none')}</Text>
      )}
      {renderSounds(t('sounds.improved'), improvedSounds, 'good')}
      {renderSounds(t('sounds.weak'), weakSounds, 'fair')}
      <Button
        label={t('sounds.practise')}
        variant="soft"
        size="small"
        onPress={() => navigation.navigate('LessonList', { module: 'pronunciation' })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  notation: { minWidth: 48, padding: SPACING.sm, borderRadius: RADIUS.small },
});
