export type CommunityErrorCode =
  | 'cannotInviteSelf'
  | 'learnerUnavailable'
  | 'notFriends'
  | 'friendCodeUnknown'
  | 'invitationAnswered'
  | 'invitationExpired'
  | 'rolesMustDiffer'
  | 'clipNotPublic'
  | 'workNotPublishable'
  | 'contestEntryHidden';
