import type { ReactElement } from 'react';

import { Column } from './Column';
import type { IconName } from './Icon';
import { OptionCard } from './OptionCard';

interface Props<Value> {
  options: { value: Value; title: string; subtitle?: string; icon?: IconName }[];
  value: Value | null;
  onChange(value: Value): void;
}

/** A single choice among cards in a column. */
export function OptionList<Value extends string>({
  options,
  value: selectedValue,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <Column role="radiogroup" gap="sm">
      {options.map(({ value, ...option }) => (
        <OptionCard
          key={value}
          {...option}
          isSelected={value === selectedValue}
          onPress={() => onChange(value)}
        />
      ))}
    </Column>
  );
}
