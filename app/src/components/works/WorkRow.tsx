import { getScoreGrade } from '@cuebird/domain/scoring/scoreRules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ClipCover } from '@/components/clips/ClipCover';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDeleteWorkMutation, type Draft } from '@/data/works';
import { useLayout } from '@/hooks/useLayout';
import { SPACING } from '@/theme/tokens';

interface Props {
  work: Draft & { overall?: number | null };
  subtitle: string;
  isSelected?: boolean;
  onPress(): void;
}

export function WorkRow({
  work: { id, clip, overall },
  subtitle,
  isSelected,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation(['report', 'common']);
  const { isTablet, isSplit } = useLayout();
  const deletion = useDeleteWorkMutation(clip.id);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Card gap="xs" isSelected={isSelected} style={styles.card}>
      <Touchable label={`${clip.title}, ${subtitle}`} style={styles.summary} onPress={onPress}>
        <ClipCover
          clip={clip}
          variant="plain"
          width={isTablet && !isSplit ? 160 : 88}
          aspectRatio={16 / 10}
        />
        <Column fill>
          <Text variant="row" numberOfLines={2}>
            {clip.title}
          </Text>
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        </Column>
        {typeof overall === 'number' && (
          <Text variant="section" color={getScoreGrade(overall)} isTabular>
            {overall}
          </Text>
        )}
      </Touchable>
      <IconButton
        label={t('works.deleteLabel', { title: clip.title })}
        icon="trash-outline"
        color="muted"
        size={36}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('works.deleteTitle')}
        message={t('works.deleteMessage')}
        confirmLabel={t('common:delete')}
        isLoading={deletion.isPending}
        onConfirm={() =>
          deletion.mutate({ params: { id } }, { onSettled: () => setIsConfirming(false) })
        }
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm + 2 },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
