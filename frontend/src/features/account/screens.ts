// One download for all of these. As separate ones, the parts that they share would be loaded at every launch.
export { AccountSection } from './account-section';
export { ChangePasswordScreen } from './change-password-screen';
export { DeleteAccountScreen } from './delete-account-screen';
export { DevicesScreen } from './devices-screen';
export { LinkedProvidersScreen } from './linked-providers-screen';
export { LockedNotesScreen } from './locked-notes-screen';
export { OpenJournalScreen } from './open-journal-screen';
export { RecoveryScreen } from './recovery-screen';
export { ResetPasswordScreen } from './reset-password-screen';
export { SignInScreen } from './sign-in-screen';
export { SignUpScreen } from './sign-up-screen';
