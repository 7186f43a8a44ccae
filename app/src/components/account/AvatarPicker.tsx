import { AVATAR_IDS, type AvatarId } from '@cuebird/domain/accounts/profile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Grid } from '@/components/ui/Grid';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/hooks/useLayout';
import { createStylesHook } from '@/theme/theme';
import { RADIUS } from '@/theme/tokens';

interface Props {
  value: AvatarId;
  onChange(avatarId: AvatarId): void;
}

export function AvatarPicker({ value, onChange }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('account');
  const { isTablet } = useLayout();
  return (
    <Card gap="lg">
      <Column align="center">
        <Avatar avatarId={value} size={isTablet ? 136 : 104} />
      </Column>
      <Grid columnCount={5} gap="xs">
        {AVATAR_IDS.map((avatarId, index) => (
          <Touchable
            key={avatarId}
            role="radio"
            aria-checked={avatarId === value}
            label={t('avatarLabel', { number: index + 1 })}
            onPress={() => onChange(avatarId)}
            style={[styles.option, avatarId === value && styles.selected]}
          >
            <Avatar avatarId={avatarId} size={isTablet ? 50 : 46} />
          </Touchable>
        ))}
      </Grid>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  option: {
    alignSelf: 'center',
    padding: 2,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
    borderColor: colors.card,
  },
  selected: { borderColor: colors.primary },
}));
