import {
  deleteAccountEndpoint,
  getProfileEndpoint,
  getSignInOptionsEndpoint,
  requestCodeEndpoint,
  signOutEndpoint,
  updateProfileEndpoint,
  verifyCodeEndpoint,
} from '@cuebird/domain/accounts/endpoints';

import { defineRoute } from '../http/route';
import { deleteAccount } from './deleteAccount';
import { convertToProfile, findOrCreateUser, getLearner, updateProfile } from './learners';
import { createSession, revokeSession } from './sessions';
import {
  consumeVerificationCode,
  requireRecipient,
  sendVerificationCode,
} from './verificationCodes';

export const accountRoutes = [
  defineRoute(getSignInOptionsEndpoint, async (context) => ({
    channels: context.smsSender ? ['email' as const, 'phone' as const] : ['email' as const],
  })),
  defineRoute(requestCodeEndpoint, (context, { body, clientAddress }) =>
    sendVerificationCode(context, requireRecipient(context, body.recipient), clientAddress),
  ),
  defineRoute(verifyCodeEndpoint, async (context, { body }) => {
    const recipient = requireRecipient(context, body.recipient);
    await consumeVerificationCode(context, recipient, body.verificationCode);
    const learner = await getLearner(context, await findOrCreateUser(context, recipient.address));
    return { token: await createSession(context, learner.id), profile: convertToProfile(learner) };
  }),
  defineRoute(signOutEndpoint, (context, { sessionToken }) => revokeSession(context, sessionToken)),
  defineRoute(getProfileEndpoint, async (_context, { learner }) => convertToProfile(learner)),
  defineRoute(updateProfileEndpoint, (context, { learner, body }) =>
    updateProfile(context, learner, body),
  ),
  defineRoute(deleteAccountEndpoint, (context, { learner }) => deleteAccount(context, learner)),
];
