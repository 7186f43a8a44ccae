import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useUploadQuery } from '@/data/uploads';
import type { ScreenProps } from '@/navigation/routes';

import { UploadForm } from './form/UploadForm';
import { createEditValues } from './form/uploadFormValues';

export function EditUploadScreen({ route }: ScreenProps<'EditUpload'>): ReactElement {
  const { t } = useTranslation('uploads');
  const { uploadId, step } = route.params;
  const uploadQuery = useUploadQuery(uploadId);
  const upload = uploadQuery.data;
  if (!upload) {
    return (
      <Screen title={t('detail.edit')} headerKind="close">
        <QueryView query={uploadQuery} skeleton={<SkeletonList heights={[64, 280, 64]} />}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  return (
    <UploadForm
      initialValues={createEditValues(upload, step === 'files')}
      initialStep={step === 'lines' ? 'lines' : 'details'}
      existingUpload={upload}
    />
  );
}
