import { ACCOUNT_LIMITS } from '@remanso/core/account';
import type { Language } from '@remanso/core/languages';

export interface Letter {
  subject: string;
  text: string;
}

const minutes = ACCOUNT_LIMITS.codeMinutes;

// Others may see a subject on a lock screen, so no letter says what the app is for.
export const LETTERS: Record<Language, { code(code: string): Letter; alreadyRegistered: Letter }> = {
  en: {
    code: (code) => ({
      subject: 'Your Remanso code',
      text: `Your code is ${code}\n\nIt works once, for ${minutes} minutes. If you didn’t ask for it, you can ignore this message.`,
    }),
    alreadyRegistered: {
      subject: 'Your Remanso account',
      text: 'This address already has an account, so there is no code to enter. Open the app and choose “Sign in”.\n\nIf this wasn’t you, you can ignore this message.',
    },
  },
  es: {
    code: (code) => ({
      subject: 'Tu código de Remanso',
      text: `Tu código es ${code}\n\nSirve una sola vez, durante ${minutes} minutos. Si no lo pediste, puedes ignorar este mensaje.`,
    }),
    alreadyRegistered: {
      subject: 'Tu cuenta de Remanso',
      text: 'Este correo ya tiene una cuenta, así que no necesitas un código. Abre la app y elige «Iniciar sesión».\n\nSi no fuiste tú, puedes ignorar este mensaje.',
    },
  },
  zh: {
    code: (code) => ({
      subject: '你的静湾验证码',
      text: `你的验证码是 ${code}\n\n验证码在 ${minutes} 分钟内有效，只能使用一次。如果不是你本人操作，请忽略这封邮件。`,
    }),
    alreadyRegistered: {
      subject: '你的静湾账号',
      text: '这个邮箱已经注册过账号，不需要验证码。请打开应用，选择“登录”。\n\n如果不是你本人操作，请忽略这封邮件。',
    },
  },
};
