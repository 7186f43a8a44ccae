import { MAX_DISPLAY_NAME_LENGTH } from '@cuebird/domain/accounts/profile';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/theme/tokens';

type Props = Omit<ComponentProps<typeof TextField>, 'label'> & { value: string };

export function NameField(props: Props): ReactElement {
  const { t } = useTranslation('account');
  return (
    <TextField
      {...props}
      label={t('nameLabel')}
      autoComplete="nickname"
      enterKeyHint="done"
      maxLength={MAX_DISPLAY_NAME_LENGTH}
      trailing={
        <Text variant="caption" color="muted" isTabular style={styles.counter}>
          {props.value.length} / {MAX_DISPLAY_NAME_LENGTH}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({ counter: { flexShrink: 0, paddingRight: SPACING.md } });
