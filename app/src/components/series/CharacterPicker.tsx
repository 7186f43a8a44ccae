import type { Role } from '@cuebird/domain/discovery/series';
import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Grid } from '@/components/ui/Grid';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

interface Props {
  characters: Role[];
  speaker: string | undefined;
  onChange(speaker: string): void;
}

export function CharacterPicker({ characters, speaker, onChange }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('discovery');
  return (
    <View role="radiogroup" aria-label={t('series.characters')}>
      <Grid columnCount={clamp(characters.length, 2, 4)} gap="sm">
        {characters.map(({ name, avatarId, lineCount }) => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={name === speaker}
            label={name}
            onPress={() => onChange(name)}
            style={[styles.card, name === speaker && styles.selected]}
          >
            <Avatar avatarId={avatarId} size={52} />
            <Text weight="semibold" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            <Text variant="caption" color="muted">
              {t('lineCount', { count: lineCount })}
            </Text>
            {name === speaker && (
              <View style={styles.checkmark}>
                <Icon name="checkmark-circle" color="primary" />
              </View>
            )}
          </Touchable>
        ))}
      </Grid>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    alignItems: 'center',
    padding: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary },
  name: { marginTop: SPACING.xs },
  checkmark: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
}));
