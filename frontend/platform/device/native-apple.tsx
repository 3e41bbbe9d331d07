import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import { radii } from '@/design-system/tokens';
import { ApiError } from '@/lib/api/api-error';
import type { NativeApple } from '@/lib/ports/identity';

export const nativeApple: NativeApple = {
  Button: ({ onPress }) => (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={parseInt(radii.control)}
      // Without a size it draws nothing.
      style={{ width: '100%', height: 48 }}
      onPress={onPress}
    />
  ),
  async signIn(nonce) {
    try {
      const answer = await signInAsync({ nonce, requestedScopes: [AppleAuthenticationScope.EMAIL] });
      // signInAsync rejects when either is missing.
      return { code: answer.authorizationCode!, identityToken: answer.identityToken! };
    } catch (error) {
      if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
      throw new ApiError('provider_refused');
    }
  },
};
