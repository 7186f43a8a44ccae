import { z } from 'zod';

import type { WordBookErrorCode } from '../word-books/errorCodes';
import type { WordPlanErrorCode } from '../word-plan/errorCodes';
import type { DiscoveryErrorCode } from '../discovery/errorCodes';
import type { MembershipErrorCode } from '../membership/errorCodes';
import type { CommunityErrorCode } from '../community/errorCodes';
import type { UploadErrorCode } from '../uploads/errorCodes';
import type { AccountErrorCode } from '../accounts/errorCodes';
import type { WorkErrorCode } from '../works/errorCodes';

export type CommonErrorCode =
  | 'invalidRequest'
  | 'unauthenticated'
  | 'forbidden'
  | 'notFound'
  | 'payloadTooLarge'
  | 'rateLimited'
  | 'membershipRequired'
  | 'mediaUrlExpired'
  | 'serviceUnavailable'
  | 'internalError';

/** Each feature lists its codes; the app has a translated sentence for each one. */
export type ErrorCode =
  | CommonErrorCode
  | AccountErrorCode
  | WorkErrorCode
  | WordBookErrorCode
  | WordPlanErrorCode
  | DiscoveryErrorCode
  | MembershipErrorCode
  | CommunityErrorCode
  | UploadErrorCode;

export const errorResponseSchema = z.object({ errorCode: z.string(), message: z.string() });
