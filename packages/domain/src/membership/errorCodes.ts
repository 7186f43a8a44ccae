export type MembershipErrorCode = never;
