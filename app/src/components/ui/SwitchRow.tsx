import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '@/theme/theme';

import { ListRow, type ListRowProps } from './ListRow';

interface Props extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tint'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: Props): ReactElement {
  const { colors } = useTheme();
  const thumbColors = { thumbColor: colors.onMedia, activeThumbColor: colors.onMedia };
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ true: colors.primary, false: colors.faint }}
          style={{ alignSelf: 'center' }}
          {...thumbColors}
        />
      }
    />
  );
}
