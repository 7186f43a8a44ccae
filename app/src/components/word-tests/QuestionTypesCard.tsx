import { QUESTION_TYPES, type QuestionType } from '@cuebird/domain/word-tests/wordTest';
import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useWordAudio } from '@/hooks/useWordAudio';
import { createStylesHook } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

const TYPE_ICONS: Record<QuestionType, IconName> = {
  meaning: 'bulb-outline',
  spelling: 'create-outline',
  listening: 'ear-outline',
};

interface Props {
  types: QuestionType[];
  onChange(types: QuestionType[]): void;
}

export function QuestionTypesCard({ types, onChange }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('wordTests');
  const { isReady, hasVoice } = useWordAudio();

  function renderType(type: QuestionType): ReactElement {
    const isSelected = types.includes(type);
    const color = isSelected ? 'accent' : 'muted';
    return (
      <Touchable
        key={type}
        role="checkbox"
        aria-checked={isSelected}
        label={t(`types.${type}`)}
        style={[styles.type, isSelected && styles.selectedType]}
        onPress={() => onChange(xor(types, [type]))}
      >
        <Icon name={TYPE_ICONS[type]} color={color} size={26} />
        <Text variant="caption" weight="semibold" align="center" color={color}>
          {t(`types.${type}`)}
        </Text>
        <View style={styles.tick}>
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            color={isSelected ? 'primary' : 'muted'}
            size={18}
          />
        </View>
      </Touchable>
    );
  }

  return (
    <Card>
      <Text variant="row">{t('builder.types')}</Text>
      <Row gap="sm" align="stretch">
        {QUESTION_TYPES.map(renderType)}
      </Row>
      {types.includes('listening') && isReady && !hasVoice && (
        <Text variant="caption" color="muted">
          {t('builder.noVoice')}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  type: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.inset,
  },
  selectedType: { backgroundColor: colors.soft },
  tick: { position: 'absolute', top: 6, right: 6 },
}));
