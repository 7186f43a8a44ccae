import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { showErrorToast } from '@/services/toasts';
import { useTheme } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

interface Props extends Pick<ListRowProps, 'title' | 'icon' | 'leading'> {
  /** Shown until a file is chosen. */
  hint: string;
  /** Describes the chosen file. */
  selection: string | null;
  error?: string;
  isLoading?: boolean;
  onPick(): Promise<void> | void;
  onClear?(): void;
}

export function FileRow({
  hint,
  selection,
  error,
  isLoading,
  onPick,
  onClear,
  ...rowProps
}: Props): ReactElement {
  const { t } = useTranslation(['uploads', 'common']);
  const { colors } = useTheme();
  // A picker resolves only after it has copied the file, which takes seconds for a large one.
  const pickMutation = useMutation({ mutationFn: async () => onPick(), onError: showErrorToast });

  function renderTrailing(): ReactElement | undefined {
    if (isLoading || pickMutation.isPending) {
      return <ActivityIndicator color={colors.primary} aria-label={t('common:loading')} />;
    }
    if (error) return <Icon name="alert-circle" color="weak" size={24} />;
    if (selection === null) return undefined;
    if (!onClear) return <Icon name="checkmark-circle" color="good" size={24} />;
    const label = t('form.clear', { name: rowProps.title });
    return <IconButton icon="close-circle" color="muted" label={label} onPress={onClear} />;
  }

  return (
    <Column>
      <ListRow
        {...rowProps}
        subtitle={selection ?? hint}
        trailing={renderTrailing()}
        onPress={pickMutation.mutate}
      />
      {error ? (
        <Text role="alert" variant="caption" color="weak" style={styles.error}>
          {error}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  error: { paddingBottom: SPACING.md },
});
