export type WordPlanErrorCode = 'wordPlanMissing' | 'examDateTooEarly' | 'quickCheckUnavailable';
