import type { PublicWork } from '@cuebird/domain/community/publications';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useWorkLikeMutation } from '@/data/publications';
import { useFormat } from '@/i18n/useFormat';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

export function WorkLikeButton({ work }: { work: PublicWork }): ReactElement {
  const { t } = useTranslation('community');
  const { formatNumber } = useFormat();
  const like = useWorkLikeMutation();
  const isLiked =
    like.isPending && like.variables.params.id === work.id
      ? like.variables.body.isLiked
      : work.isLiked;
  const likeCount = work.likes + Number(isLiked) - Number(work.isLiked);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isLiked}
      label={t('works.like', { likeCount })}
      style={styles.button}
      onPress={() =>
        like.isPending || like.mutate({ params: { id: work.id }, body: { isLiked: !isLiked } })
      }
    >
      <Icon name={isLiked ? 'heart' : 'heart-outline'} color={isLiked ? 'weak' : 'muted'} />
      <Text variant="caption" weight="semibold" color="muted" isTabular>
        {formatNumber(likeCount)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
});
