export interface DeviceSecurity {
  biometrics: 'ready' | 'notEnrolled' | 'noHardware' | 'needsPhone';
  hasPasscode: boolean;
}

interface PromptRequest {
  message: string;
  cancelLabel: string;
  allowsPasscode: boolean;
}

/** How a whole prompt ended. Phones do not report the single attempts inside one. */
export type PromptResult = 'passed' | 'failed' | 'cancelled' | 'lockedOut';

export interface Biometrics {
  security(): Promise<DeviceSecurity>;
  prompt(request: PromptRequest): Promise<PromptResult>;
  /** Has the system hide the app's picture in the app switcher. */
  coverInSwitcher(isCovered: boolean): Promise<void>;
}
