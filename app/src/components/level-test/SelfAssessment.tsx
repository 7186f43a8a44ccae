import { CEFR_LEVELS, type CefrLevel } from '@cuebird/domain/languages';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { OptionList } from '@/components/ui/OptionList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useChooseLevelMutation } from '@/data/levelTests';
import { useProfile } from '@/data/profile';
import { useToday } from '@/hooks/useToday';
import { showToast } from '@/services/toasts';

interface Props {
  studyLanguage: 'ja' | 'zh';
  headerRight: ReactNode;
}

export function SelfAssessment({ studyLanguage, headerRight }: Props): ReactElement {
  const { t } = useTranslation(['levelTest', 'common']);
  const navigation = useNavigation();
  const localDate = useToday();
  const chooseLevel = useChooseLevelMutation();
  const [level, setLevel] = useState(useProfile().cefrLevel);

  function saveLevel(): void {
    if (!level) return;
    chooseLevel.mutate(
      { body: { studyLanguage, level, localDate } },
      {
        onSuccess() {
          showToast({ message: t('selfAssessment.saved', { level }) });
          navigation.goBack();
        },
      },
    );
  }

  return (
    <Screen
      title={t('selfAssessment.title')}
      contentWidth="narrow"
      headerRight={headerRight}
      footer={
        <Button
          label={t('selfAssessment.save')}
          isDisabled={!level}
          isLoading={chooseLevel.isPending}
          onPress={saveLevel}
        />
      }
    >
      <Text role="heading" variant="headline">
        {t('selfAssessment.heading', { language: t(`common:languages.${studyLanguage}`) })}
      </Text>
      <Text color="muted">{t('selfAssessment.message')}</Text>
      <OptionList<CefrLevel>
        options={CEFR_LEVELS.map((value) => ({
          value,
          title: `${value} · ${t(`levelNames.${value}`)}`,
          subtitle: t(`abilities.${value}`),
        }))}
        value={level}
        onChange={setLevel}
      />
    </Screen>
  );
}
