export type AccountErrorCode =
  | 'recipientInvalid'
  | 'phoneSignInUnavailable'
  | 'codeRequestedTooSoon'
  | 'codeLimitReached'
  | 'codeDeliveryFailed'
  | 'codeIncorrect'
  | 'codeExpired';
