import type { ReactElement } from 'react';

import type { ScreenProps } from '@/navigation/routes';

import { UploadDetail } from './UploadDetail';

export function UploadScreen({ navigation, route }: ScreenProps<'Upload'>): ReactElement {
  return <UploadDetail uploadId={route.params.uploadId} onDeleted={navigation.goBack} />;
}
