import type { ReactElement } from 'react';

import type { ScreenProps } from '@/navigation/routes';

import { UploadReview } from './UploadReview';

export function UploadReviewScreen({
  navigation,
  route,
}: ScreenProps<'UploadReview'>): ReactElement {
  return <UploadReview uploadId={route.params.uploadId} onDecided={navigation.goBack} />;
}
