import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { hideToast, type Toast } from '@/services/toasts';
import { createStylesHook } from '@/theme/theme';
import { CONTENT_WIDTHS, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function ToastView({ toast }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const { title, message, action } = toast;

  return (
    <Row role="status" style={styles.toast}>
      <Pressable accessible={false} tabIndex={-1} style={styles.message} onPress={hideToast}>
        {title ? (
          <Text variant="row" color="page" numberOfLines={3}>
            {title}
          </Text>
        ) : null}
        <Text variant={title ? 'caption' : 'body'} color="page" weight="medium">
          {message}
        </Text>
      </Pressable>
      {action && (
        <Touchable
          label={action.label}
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text color="soft" weight="bold">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toast: {
    flexShrink: 1,
    maxWidth: CONTENT_WIDTHS.narrow,
    borderRadius: RADIUS.card,
    backgroundColor: colors.text,
  },
  message: { flexShrink: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingRight: SPACING.lg,
  },
}));
