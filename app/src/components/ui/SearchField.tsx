import { MAX_SEARCH_LENGTH } from '@cuebird/domain/clips/endpoints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface Props {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChangeText, autoFocus }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon="search"
      value={value}
      onChangeText={onChangeText}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_SEARCH_LENGTH}
      trailing={
        value !== '' && (
          <IconButton
            label={t('clear')}
            icon="close-circle"
            color="muted"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
