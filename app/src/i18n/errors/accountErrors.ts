import type { AccountErrorCode } from '@cuebird/domain/accounts/errorCodes';
import type { LocalizedText } from '@cuebird/domain/languages';

export const accountErrors: Record<AccountErrorCode, LocalizedText> = {
  recipientInvalid: {
    en: "That doesn't look like an e-mail address or a mobile number.",
    zh: '邮箱或手机号格式不正确。',
  },
  phoneSignInUnavailable: {
    en: "Phone sign-in isn't available. Please use your e-mail.",
    zh: '暂不支持手机号登录，请使用邮箱。',
  },
  codeRequestedTooSoon: {
    en: 'We just sent you a code. You can ask for another after 30 seconds.',
    zh: '验证码刚刚已发送，30 秒后可重新获取。',
  },
  codeLimitReached: {
    en: "That's all the codes we can send today. Please try again tomorrow.",
    zh: '今天的验证码次数已用完，请明天再试。',
  },
  codeDeliveryFailed: {
    en: "We couldn't send the code. Check what you typed and try again.",
    zh: '验证码发送失败，请检查后重试。',
  },
  codeIncorrect: {
    en: "That code isn't right. Check it and try again.",
    zh: '验证码不正确，请重新输入。',
  },
  codeExpired: {
    en: 'That code no longer works. Ask for a new one.',
    zh: '验证码已失效，请重新获取。',
  },
};
