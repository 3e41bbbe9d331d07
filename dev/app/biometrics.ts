import type { Biometrics, PromptResult } from '@/lib/ports/biometrics';
import { phone } from './device-settings';
import { askInDialog } from './system-dialog';

export const biometrics: Biometrics = {
  security: async () => phone(),
  prompt({ message, allowsPasscode }) {
    const choices: Record<string, PromptResult> = {
      ...(phone().biometrics === 'ready' && { 'Right finger': 'passed', 'Wrong finger': 'failed' }),
      ...(allowsPasscode && phone().hasPasscode && { 'Right passcode': 'passed' }),
      Cancel: 'cancelled',
    };
    return askInDialog('Stand-in biometric prompt', message, choices, 'cancelled');
  },
  coverInSwitcher: async () => {},
};
