import type { ReactElement } from 'react';

import { useProfile } from '@/data/profile';
import type { ScreenProps } from '@/navigation/routes';

import { UploadForm } from './form/UploadForm';
import { createNewValues } from './form/uploadFormValues';

export function NewUploadScreen({ route }: ScreenProps<'NewUpload'>): ReactElement {
  const profile = useProfile();
  return <UploadForm initialValues={createNewValues(route.params.type, profile)} />;
}
