import { VERIFICATION_CODE_LENGTH } from '@cuebird/domain/accounts/endpoints';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { createStylesHook } from '@/theme/theme';
import { RADIUS } from '@/theme/tokens';

interface Props {
  code: string;
  isInvalid: boolean;
  onChange(code: string): void;
}

/** Six boxes under one invisible input, so that paste and code autofill work. */
export function CodeInput({ code, isInvalid, onChange }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('account');
  return (
    <View>
      <Row gap="sm" aria-hidden>
        {range(VERIFICATION_CODE_LENGTH).map((index) => (
          <View
            key={index}
            style={[
              styles.box,
              isInvalid && styles.invalidBox,
              index === code.length && styles.activeBox,
            ]}
          >
            <Text variant="headline" isTabular>
              {code[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('code.label')}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={(text) =>
          onChange(text.normalize('NFKC').replace(/\D/g, '').slice(0, VERIFICATION_CODE_LENGTH))
        }
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    flex: 1,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  activeBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.weak },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' },
}));
