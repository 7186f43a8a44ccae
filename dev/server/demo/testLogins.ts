import type { ProfileFields, Role } from '@cuebird/domain/accounts/profile';
import { users } from '@cuebird/server/accounts/tables';
import type { ServerContext } from '@cuebird/server/context';
import { grantMembership } from '@cuebird/server/membership/membership';

const MEMBERSHIP_DURATION_MS = 365 * 24 * 60 * 60 * 1000;

export interface AccountSeed extends Partial<ProfileFields> {
  recipient: string;
  role?: Role;
  isMember?: boolean;
}

export const TEST_LOGINS = {
  learner: { recipient: 'mia@cuebird.example', displayName: 'Mia', avatarId: 'mia' },
  member: {
    recipient: 'member@cuebird.example',
    displayName: 'Rosa',
    avatarId: 'rosa',
    learnLang: 'en-GB',
    isMember: true,
  },
  moderator: {
    recipient: 'moderator@cuebird.example',
    displayName: 'Otto',
    avatarId: 'otto',
    role: 'moderator',
  },
} satisfies Record<string, AccountSeed>;

/** Creates an account and returns its id, or null when its recipient already has one. */
export async function seedAccount(
  context: ServerContext,
  { isMember, ...columns }: AccountSeed,
): Promise<string | null> {
  const now = context.clock.getNow();
  const [user] = await context.database
    .insert(users)
    .values({ ...columns, createdAt: now })
    .onConflictDoNothing()
    .returning();
  if (!user) return null;
  if (isMember)
    await grantMembership(
      context.database,
      user.id,
      new Date(now.getTime() + MEMBERSHIP_DURATION_MS),
    );
  return user.id;
}
