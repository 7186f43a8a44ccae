export type CommunityErrorCode =
  | 'cannotInviteSelf'
  | 'learnerBlocked'
  | 'learnerUnavailable'
  | 'notFriends'
  | 'friendCodeUnknown'
  | 'invitationAnswered'
  | 'invitationExpired'
  | 'rolesMustDiffer'
  | 'clipNotPublic'
  | 'workNotPublishable'
  | 'contestEntryHidden';
