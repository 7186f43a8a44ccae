import type { ReactElement } from 'react';

import type { ButtonVariant } from './Button';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  title: string;
  previousLabel: string;
  nextLabel: string;
  hasPrevious: boolean;
  hasNext: boolean;
  variant?: ButtonVariant;
  onStep(direction: 1 | -1): void;
}

/** The name of a week or month between two arrows. */
export function PeriodSwitcher({
  title,
  previousLabel,
  nextLabel,
  hasPrevious,
  hasNext,
  variant,
  onStep,
}: Props): ReactElement {
  return (
    <Row justify="space-between">
      <IconButton
        label={previousLabel}
        icon="chevron-back"
        variant={variant}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <Text role="heading" aria-live="polite" variant="row">
        {title}
      </Text>
      <IconButton
        label={nextLabel}
        icon="chevron-forward"
        variant={variant}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
