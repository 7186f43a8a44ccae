import { z } from 'zod';

/** The invitee accepts or declines; the inviter cancels. */
export const invitationAnswerSchema = z.object({ answer: z.enum(['accept', 'decline', 'cancel']) });
export type InvitationAnswer = z.infer<typeof invitationAnswerSchema>['answer'];
