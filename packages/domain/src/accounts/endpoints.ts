import { z } from 'zod';

import { defineEndpoint } from '../api/endpoint';
import { profileFieldsSchema, profileSchema } from './profile';

export const VERIFICATION_CODE_LENGTH = 6;
export const CODE_RESEND_INTERVAL_SEC = 30;

const recipientSchema = z.string().min(1).max(254);

export const getSignInOptionsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/auth/options',
  summary: 'List the sign-in channels that this server offers',
  access: 'public',
  response: z.object({ channels: z.array(z.enum(['email', 'phone'])) }),
});

export const requestCodeEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/code',
  summary: 'Send a verification code to an e-mail address or phone number',
  access: 'public',
  body: z.object({ recipient: recipientSchema }),
});

export const verifyCodeEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/verify',
  summary: 'Exchange a verification code for a session token',
  access: 'public',
  body: z.object({ recipient: recipientSchema, verificationCode: z.string().max(20) }),
  response: z.object({ token: z.string(), profile: profileSchema }),
});

export const signOutEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/auth/session',
  summary: 'Revoke the session token',
  access: 'learner',
});

export const getProfileEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me',
  summary: 'Get the profile',
  access: 'learner',
  response: profileSchema,
});

export const updateProfileEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/me',
  summary: 'Update the profile. Setting displayName completes onboarding',
  access: 'learner',
  body: profileFieldsSchema.partial(),
  response: profileSchema,
});

export const deleteAccountEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/me',
  summary: 'Delete the account with all its rows and files',
  access: 'learner',
});
