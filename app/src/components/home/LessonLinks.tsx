import { LESSON_MODULES } from '@cuebird/domain/lessons/lesson';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MODULE_STYLES } from '@/components/study-plan/moduleStyles';
import { Card } from '@/components/ui/Card';
import { Grid } from '@/components/ui/Grid';
import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/useLayout';

export function LessonLinks(): ReactElement {
  const { t } = useTranslation('lessons');
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  return (
    <>
      <SectionHeader title={t('title')} />
      <Grid columnCount={isTablet ? 4 : 2}>
        {LESSON_MODULES.map((module) => {
          const { icon, tint } = MODULE_STYLES[module];
          const name = t(`modules.${module}`);
          return (
            <Card
              key={module}
              label={`${t('title')}: ${name}`}
              tint={tint}
              gap="sm"
              style={styles.card}
              onPress={() => navigation.navigate('LessonList', { module })}
            >
              <Icon name={icon} tint={tint} size={28} />
              <Text variant="row">{name}</Text>
            </Card>
          );
        })}
      </Grid>
    </>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
