export const lock = {
  toggle: 'Lock with face or fingerprint',
  prompt: 'Confirm that it’s you',
  notRecognised: 'Your device didn’t recognize you.',
  states: {
    ready: 'Asks when Remanso starts, and after a minute away.',
    notEnrolled: 'Add a face or fingerprint in your phone’s settings first.',
    noHardware: 'This phone offers Remanso no face or fingerprint check.',
    needsPhone: 'The lock needs the phone app.',
  },
  gate: {
    title: 'Remanso is locked',
    detail: 'Everything is as you left it.',
    unlock: 'Unlock',
    usePasscode: 'Use the device passcode',
    noPasscode:
      'This phone no longer has a passcode, face or fingerprint. Sign in again to open Remanso. Nothing will be lost.',
    signInAgain: 'Sign in again',
  },
};
