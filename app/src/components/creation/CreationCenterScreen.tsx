import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Column';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { PanePlaceholder } from '@/components/ui/PanePlaceholder';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { SplitView } from '@/components/ui/SplitView';
import { Text } from '@/components/ui/Text';
import { useUploadsQuery } from '@/data/uploads';
import { useLayout } from '@/hooks/useLayout';
import type { ScreenProps } from '@/navigation/routes';

import { StorageMeter } from './StorageMeter';
import { UploadDetail } from './UploadDetail';
import { UploadRow } from './UploadRow';
import { UploadTypeGrid } from './UploadTypeGrid';

export function CreationCenterScreen({
  navigation,
  route,
}: ScreenProps<'CreationCenter'>): ReactElement {
  const { t } = useTranslation('uploads');
  const { isSplit } = useLayout();
  const uploadsQuery = useUploadsQuery();
  const uploads = uploadsQuery.data ?? [];
  const selectedUpload = uploads.find(({ id }) => id === route.params?.selectedId) ?? uploads.at(0);

  function openUpload(uploadId: string): void {
    if (isSplit) navigation.setParams({ selectedId: uploadId });
    else navigation.navigate('Upload', { uploadId });
  }

  const introduction = <EmptyState title={t('empty.title')} message={t('empty.message')} />;
  const placeholder = uploadsQuery.data ? (
    introduction
  ) : (
    <PanePlaceholder icon="cloud-upload-outline" message={t('empty.title')} />
  );
  return (
    <SplitView
      list={
        <Screen title={t('title')} isScrollable={false}>
          <PagedList
            query={uploadsQuery}
            getKey={(upload) => upload.id}
            renderItem={(upload) => (
              <UploadRow
                upload={upload}
                isSelected={isSplit && upload.id === selectedUpload?.id}
                onPress={() => openUpload(upload.id)}
              />
            )}
            header={
              <Column gap="lg">
                <UploadTypeGrid />
                <Row gap="md" justify="space-between">
                  <Text role="heading" variant="section">
                    {t('myUploads')}
                  </Text>
                  <StorageMeter />
                </Row>
              </Column>
            }
            skeleton={<SkeletonList heights={[100, 100, 100]} />}
            emptyState={isSplit ? <Text color="muted">{t('empty.list')}</Text> : introduction}
          />
        </Screen>
      }
      detail={
        selectedUpload ? (
          <UploadDetail key={selectedUpload.id} uploadId={selectedUpload.id} />
        ) : (
          placeholder
        )
      }
    />
  );
}
