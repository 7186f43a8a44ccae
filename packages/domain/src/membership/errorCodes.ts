export type MembershipErrorCode = 'purchasesNotOpen' | 'purchaseUnknown' | 'purchaseAlreadyClaimed';
