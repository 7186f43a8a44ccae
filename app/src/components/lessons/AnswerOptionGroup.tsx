import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Grid } from '@/components/ui/Grid';
import { useLayout } from '@/hooks/useLayout';

/** A column of options on a phone, and full rows of two or three on a tablet. */
export function AnswerOptionGroup({ children }: { children: ReactNode }): ReactElement {
  const { isTablet } = useLayout();
  const tabletColumnCount = Children.count(children) === 3 ? 3 : 2;
  return (
    <View role="radiogroup">
      <Grid columnCount={isTablet ? tabletColumnCount : 1} gap={isTablet ? 'md' : 'sm'}>
        {children}
      </Grid>
    </View>
  );
}
