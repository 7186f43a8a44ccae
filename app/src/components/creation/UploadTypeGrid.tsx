import { UPLOAD_TYPES } from '@cuebird/domain/uploads/limits';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Grid } from '@/components/ui/Grid';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/theme/theme';

import { TYPE_APPEARANCES } from './uploadAppearance';

/** The four ways to start an upload. */
export function UploadTypeGrid(): ReactElement {
  const { t } = useTranslation('uploads');
  const navigation = useNavigation();
  const { tints } = useTheme();
  const { isTablet, isSplit } = useLayout();
  return (
    <Grid columnCount={isTablet && !isSplit ? 4 : 2}>
      {UPLOAD_TYPES.map((type) => {
        const { icon, tint } = TYPE_APPEARANCES[type];
        return (
          <Card
            key={type}
            tint={tint}
            gap="sm"
            style={styles.card}
            label={t(`types.${type}.create`)}
            onPress={() => navigation.navigate('NewUpload', { type })}
          >
            <Row justify="space-between">
              <Icon name={icon} tint={tint} size={28} />
              <Icon name="add-circle" tint={tint} size={22} />
            </Row>
            <Column>
              <Text variant="row">{t(`types.${type}.name`)}</Text>
              <Text variant="caption" style={{ color: tints[tint].text }}>
                {t(`types.${type}.result`)}
              </Text>
            </Column>
          </Card>
        );
      })}
    </Grid>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
