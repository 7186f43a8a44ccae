import { CEFR_LEVELS, getStudyLanguage } from '@cuebird/domain/languages';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/data/profile';
import { createStylesHook } from '@/theme/theme';

const BAR_HEIGHT_STEP = 7;

export function LevelCard(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['me', 'levelTest']);
  const navigation = useNavigation();
  const { cefrLevel, learnLang } = useProfile();
  const filledBarCount = cefrLevel ? CEFR_LEVELS.indexOf(cefrLevel) + 1 : 0;
  const levelName = cefrLevel
    ? `${cefrLevel} · ${t(`levelTest:levelNames.${cefrLevel}`)}`
    : t('level.unknown');
  const testAction = t(cefrLevel ? 'level.retakeTest' : 'level.takeTest');
  const action = getStudyLanguage(learnLang) === 'en' ? testAction : t('level.choose');
  return (
    <Card
      tint="primary"
      label={`${t('level.title')}: ${levelName}. ${action}`}
      onPress={() => navigation.navigate('LevelTest')}
    >
      <Row gap="md">
        <Column fill>
          <Text variant="label" color="accent">
            {t('level.title')}
          </Text>
          <Text variant="section">{levelName}</Text>
          <Text variant="caption" color="accent">
            {action}
          </Text>
        </Column>
        <Row align="flex-end" style={styles.bars}>
          {CEFR_LEVELS.map((level, index) => (
            <View
              key={level}
              style={[
                styles.bar,
                index < filledBarCount && styles.filledBar,
                { height: (index + 1) * BAR_HEIGHT_STEP },
              ]}
            />
          ))}
        </Row>
        <Icon name="chevron-forward" color="accent" size={18} />
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bars: { gap: 2 },
  bar: { width: 6, borderRadius: 3, backgroundColor: colors.primary, opacity: 0.25 },
  filledBar: { opacity: 1 },
}));
