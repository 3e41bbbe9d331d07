import type { DeviceLabel } from '@remanso/core/contracts';
import type { ComponentType } from 'react';

/** Apple's own button and sheet. */
export interface NativeApple {
  Button: ComponentType<{ onPress(): void }>;
  /** Null when the member cancels. */
  signIn(nonce: string): Promise<{ code: string; identityToken: string } | null>;
}

/** What signing in needs from the device. */
export interface Identity {
  /** How this device appears in the member's list. */
  describeDevice(): Promise<DeviceLabel>;
  /** Where the server sends the browser once Google or Apple has answered. */
  returnUrl(): string;
  /**
   * Shows `url` in a browser, and resolves with the address it came back to, or null when it was closed.
   * Call it straight from a tap, or a pop-up blocker steps in.
   */
  authorize(url: string): Promise<string | null>;
  /** In the web app's pop-up, passes the return address to the window that is waiting for it. */
  handBack(): void;
  /** Only on iOS. */
  nativeApple?: NativeApple;
}
