import { LEVEL_TEST_SKILLS } from '@cuebird/domain/lessons/levelTest';
import { getRemainingMs, type LevelTestRun } from '@cuebird/domain/lessons/levelTestRun';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Grid } from '@/components/ui/Grid';
import { Mascot } from '@/components/ui/Mascot';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useStartLevelTestMutation } from '@/data/levelTests';
import { useLayout } from '@/hooks/useLayout';
import { useFormat } from '@/i18n/useFormat';

import { LevelTestHistory } from './LevelTestHistory';
import { SkillCard } from './SkillCard';

interface Props {
  pausedRun: LevelTestRun | null;
  headerRight: ReactNode;
  onStart(testId: string): void;
}

export function LevelTestIntro({ pausedRun, headerRight, onStart }: Props): ReactElement {
  const { t } = useTranslation('levelTest');
  const { formatDurationMs } = useFormat();
  const { isShort } = useLayout();
  const startTest = useStartLevelTestMutation();
  const [isConfirmingRestart, setIsConfirmingRestart] = useState(false);

  function startNewTest(): void {
    setIsConfirmingRestart(false);
    startTest.mutate(undefined, { onSuccess: onStart });
  }

  const footer =
    pausedRun && !startTest.isPending ? (
      <>
        <Notice
          icon="pause-circle"
          title={t('intro.pausedTitle')}
          message={t('intro.pausedMessage', {
            answered: pausedRun.answers.length,
            total: pausedRun.items.length,
            time: formatDurationMs(getRemainingMs(pausedRun)),
          })}
          action={{ label: t('intro.restart'), onPress: () => setIsConfirmingRestart(true) }}
        />
        <Button label={t('intro.resume')} onPress={() => onStart(pausedRun.id)} />
      </>
    ) : (
      <Button label={t('intro.start')} isLoading={startTest.isPending} onPress={startNewTest} />
    );

  return (
    <Screen title={t('title')} contentWidth="narrow" headerRight={headerRight} footer={footer}>
      <Column gap="xl" justify="center" style={styles.summary}>
        <Column gap="md" align="center">
          <Mascot pose="reading" size={isShort ? 96 : 170} />
          <Text role="heading" variant="headline" align="center">
            {t('intro.heading')}
          </Text>
          <Row wrap gap="xs" justify="center">
            <Badge icon="list-outline" label={t('intro.questionCount')} />
            <Badge icon="time-outline" label={t('intro.duration')} />
            <Badge icon="volume-medium-outline" label={t('intro.sound')} />
          </Row>
          <Text color="muted" align="center">
            {t('intro.message')}
          </Text>
        </Column>
        <Grid columnCount={2} gap="sm">
          {LEVEL_TEST_SKILLS.map((skill) => (
            <SkillCard key={skill} skill={skill} />
          ))}
        </Grid>
      </Column>
      <LevelTestHistory />
      <ConfirmSheet
        isVisible={isConfirmingRestart}
        title={t('intro.restartTitle')}
        message={t('intro.restartMessage')}
        confirmLabel={t('intro.restart')}
        onConfirm={startNewTest}
        onClose={() => setIsConfirmingRestart(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { flexGrow: 1 } });
