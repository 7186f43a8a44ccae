import type { ErrorCode } from '@cuebird/domain/api/errors';
import type { LocalizedText } from '@cuebird/domain/languages';

import { accountErrors } from './errors/accountErrors';
import { commonErrors } from './errors/commonErrors';
import { communityErrors } from './errors/communityErrors';
import { discoveryErrors } from './errors/discoveryErrors';
import { membershipErrors } from './errors/membershipErrors';
import { uploadErrors } from './errors/uploadErrors';
import { wordBookErrors } from './errors/wordBookErrors';
import { wordPlanErrors } from './errors/wordPlanErrors';
import { workErrors } from './errors/workErrors';

export const ERROR_MESSAGES: Partial<Record<string, LocalizedText>> = {
  ...accountErrors,
  ...commonErrors,
  ...communityErrors,
  ...discoveryErrors,
  ...membershipErrors,
  ...uploadErrors,
  ...wordBookErrors,
  ...wordPlanErrors,
  ...workErrors,
} satisfies Record<ErrorCode, LocalizedText>;
