import type { LocalizedText } from '@cuebird/domain/languages';
import type { MembershipErrorCode } from '@cuebird/domain/membership/errorCodes';

export const membershipErrors: Record<MembershipErrorCode, LocalizedText> = {
  purchasesNotOpen: { en: 'Purchases are not open yet.', zh: '暂未开放购买。' },
  purchaseUnknown: {
    en: "The store couldn't confirm this purchase. Try Restore purchase in a moment.",
    zh: '应用商店未能确认这笔购买，请稍后点「恢复购买」。',
  },
  purchaseAlreadyClaimed: {
    en: 'This subscription belongs to another Cuebird account. Sign in to that account to use it.',
    zh: '这份订阅属于另一个 Cuebird 账号，请登录该账号使用。',
  },
};
