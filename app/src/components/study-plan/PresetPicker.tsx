import {
  PRESET_IDS,
  recommendPreset,
  STUDY_PLAN_PRESETS,
  type PresetId,
  type StudyPlan,
} from '@cuebird/domain/study-plan/studyPlan';
import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Grid } from '@/components/ui/Grid';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useProfile } from '@/data/profile';
import { useLayout } from '@/hooks/useLayout';
import { useTheme, type TintName } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

const PRESET_STYLES: Record<PresetId, { icon: IconName; tint: TintName }> = {
  firstSteps: { icon: 'footsteps-outline', tint: 'amber' },
  foundations: { icon: 'layers-outline', tint: 'teal' },
  speaking: { icon: 'chatbubbles-outline', tint: 'rose' },
  exam: { icon: 'school-outline', tint: 'blue' },
};

interface Props {
  plan: StudyPlan;
  onSelect(plan: StudyPlan): void;
}

export function PresetPicker({ plan, onSelect }: Props): ReactElement {
  const { t } = useTranslation('studyPlan');
  const { colors, tints } = useTheme();
  const recommendedId = recommendPreset(useProfile());

  return (
    <Grid columnCount={useLayout().isTablet ? 4 : 2} gap="sm">
      {PRESET_IDS.map((id) => {
        const { icon, tint } = PRESET_STYLES[id];
        const preset = STUDY_PLAN_PRESETS[id];
        const isSelected =
          preset.dailyMinutes === plan.dailyMinutes &&
          xor(preset.modules, plan.modules).length === 0;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isSelected}
            label={t(`presets.${id}.name`)}
            onPress={() => onSelect(preset)}
            style={[
              styles.preset,
              {
                backgroundColor: tints[tint].soft,
                borderColor: isSelected ? colors.primary : tints[tint].soft,
              },
            ]}
          >
            <Row gap="xs" justify="space-between" style={styles.iconRow}>
              <Icon
                name={isSelected ? 'checkmark-circle' : icon}
                tint={isSelected ? 'primary' : tint}
                size={24}
              />
              {id === recommendedId && <Badge label={t('setup.recommended')} />}
            </Row>
            <Text variant="row">{t(`presets.${id}.name`)}</Text>
            <Text variant="caption" color="muted">
              {t(`presets.${id}.hint`)}
            </Text>
          </Touchable>
        );
      })}
    </Grid>
  );
}

const styles = StyleSheet.create({
  preset: { flexGrow: 1, padding: SPACING.md, borderWidth: 2, borderRadius: RADIUS.card },
  iconRow: { minHeight: 28, marginBottom: SPACING.xs },
});
