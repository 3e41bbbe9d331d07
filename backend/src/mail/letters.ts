import { ACCOUNT_LIMITS } from '@remanso/core/account';
import type { Language } from '@remanso/core/languages';

export interface Letter {
  subject: string;
  text: string;
}

interface Letters {
  code(code: string): Letter;
  resetCode(code: string): Letter;
  alreadyRegistered: Letter;
  notRegistered: Letter;
  passwordChanged: Letter;
}

const minutes = ACCOUNT_LIMITS.codeMinutes;

// Others may see a subject on a lock screen, so no letter says what the app is for.
export const LETTERS: Record<Language, Letters> = {
  en: {
    code: (code) => ({
      subject: 'Your Remanso code',
      text: `Your code is ${code}\n\nIt works once, for ${minutes} minutes. If you didn’t ask for it, you can ignore this message.`,
    }),
    alreadyRegistered: {
      subject: 'Your Remanso account',
      text: 'This address already has an account, so there is no code to enter. Open the app and choose “Sign in”.\n\nIf this wasn’t you, you can ignore this message.',
    },
    resetCode: (code) => ({
      subject: 'Your Remanso code',
      text: `Your code is ${code}\n\nIt sets a new password, and works once, for ${minutes} minutes. Don’t share it with anyone. If you didn’t ask for it, ignore this message: your password stays as it is.`,
    }),
    notRegistered: {
      subject: 'Your Remanso account',
      text: 'This address has no Remanso password to reset. If you joined with Google or Apple, choose that button in the app. Otherwise you may have used another address.\n\nIf this wasn’t you, you can ignore this message.',
    },
    passwordChanged: {
      subject: 'Your Remanso account',
      text: 'Your password was changed, and your other devices were signed out.\n\nIf this wasn’t you, open the app and choose “Reset password”.',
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
    resetCode: (code) => ({
      subject: 'Tu código de Remanso',
      text: `Tu código es ${code}\n\nSirve para crear una contraseña nueva, una sola vez, durante ${minutes} minutos. No lo compartas con nadie. Si no lo pediste, ignora este mensaje: tu contraseña sigue igual.`,
    }),
    notRegistered: {
      subject: 'Tu cuenta de Remanso',
      text: 'Este correo no tiene una contraseña de Remanso que restablecer. Si te registraste con Google o Apple, elige ese botón en la app. Si no, quizá usaste otro correo.\n\nSi no fuiste tú, puedes ignorar este mensaje.',
    },
    passwordChanged: {
      subject: 'Tu cuenta de Remanso',
      text: 'Tu contraseña cambió y se cerró la sesión en tus otros dispositivos.\n\nSi no fuiste tú, abre la app y elige «Restablecer contraseña».',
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
    resetCode: (code) => ({
      subject: '你的静湾验证码',
      text: `你的验证码是 ${code}\n\n它用于设置新密码，${minutes} 分钟内有效，只能使用一次，请不要告诉任何人。如果不是你本人操作，请忽略这封邮件，你的密码不会改变。`,
    }),
    notRegistered: {
      subject: '你的静湾账号',
      text: '这个邮箱没有可以重置的静湾密码。如果你是通过 Google 或 Apple 注册的，请在应用里选择对应的按钮；也可能你当时用的是另一个邮箱。\n\n如果不是你本人操作，请忽略这封邮件。',
    },
    passwordChanged: {
      subject: '你的静湾账号',
      text: '你的密码已更改，其他设备已退出登录。\n\n如果不是你本人操作，请打开应用，选择“重置密码”。',
    },
  },
};
