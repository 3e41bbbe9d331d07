/** Asks for the device's biometrics or passcode. `unavailable` in a browser, and on a phone that has neither. */
export async function confirmOwner(): Promise<'passed' | 'refused' | 'unavailable'> {
  return 'unavailable';
}
