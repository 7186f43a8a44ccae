import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/data/profile';
import { createStylesHook } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

const AVATAR_SIZE = 96;

/** Has no mascot, because the Community list beside it can show one. */
export function NoFriendsView(): ReactElement {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const { avatarId } = useProfile();
  return (
    <Column gap="md" align="center" justify="center" style={styles.container}>
      <Row gap="md">
        <Avatar avatarId={avatarId} size={AVATAR_SIZE} />
        <View style={styles.emptyAvatar}>
          <Icon name="person-add-outline" color="primary" size={36} />
        </View>
      </Row>
      <Text role="heading" variant="section" align="center">
        {t('friends.emptyTitle')}
      </Text>
      <Text color="muted" align="center">
        {t('friends.emptyMessage')}
      </Text>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { flexGrow: 1, paddingVertical: SPACING.lg },
  emptyAvatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: AVATAR_SIZE / 2,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
