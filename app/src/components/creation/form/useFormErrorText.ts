import { useTranslation } from 'react-i18next';

import { uploads } from '@/i18n/strings/uploads';

function isErrorKey(message: string | undefined): message is keyof typeof uploads.errors {
  return message !== undefined && message in uploads.errors;
}

/** Returns a function that puts a validation error in the creator's words. */
export function useFormErrorText(): (
  error: { message?: string } | undefined,
) => string | undefined {
  const { t } = useTranslation('uploads');
  return (error) => error && t(`errors.${isErrorKey(error.message) ? error.message : 'invalid'}`);
}
