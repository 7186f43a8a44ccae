import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Column } from '@/components/ui/Column';
import { Mascot } from '@/components/ui/Mascot';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/useLayout';
import type { AppServices } from '@/services/appServices';
import { createStylesHook } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

import { ConsentNote } from './ConsentNote';
import { RecipientForm } from './RecipientForm';

interface Props {
  services: AppServices;
  hasSessionExpired: boolean;
  onCodeSent(recipient: string): void;
}

export function SignInScreen({ services, hasSessionExpired, onCodeSent }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('account');
  const { isShort } = useLayout();
  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Column gap="xl" justify="center" style={styles.main}>
            <Column gap="sm" align="center">
              <Mascot size={isShort ? 120 : 200} />
              <Text role="heading" variant="display">
                Cuebird
              </Text>
              <Text variant="row" weight="regular" color="muted" align="center">
                {t('signIn.tagline')}
              </Text>
            </Column>
            {hasSessionExpired && <Notice message={t('signIn.expired')} />}
            <RecipientForm services={services} onCodeSent={onCodeSent} />
          </Column>
          <ConsentNote />
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    paddingHorizontal: SPACING.xl,
  },
  main: { flexGrow: 1, paddingVertical: SPACING.lg },
}));
