import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { TestForm } from '@/storage/testBuilderStore';

import { useOpenTestBuilder } from './useOpenTestBuilder';

/** The secondary action of a footer. */
export function TestMeButton({ fields }: { fields: Partial<TestForm> }): ReactElement {
  const { t } = useTranslation('wordBooks');
  const openTestBuilder = useOpenTestBuilder();
  return (
    <Button
      label={t('testMe')}
      variant="soft"
      style={styles.button}
      onPress={() => openTestBuilder(fields)}
    />
  );
}

const styles = StyleSheet.create({ button: { minWidth: '32%' } });
