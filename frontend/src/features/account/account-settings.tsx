import { SignOutButton } from './sign-out-button';

export function AccountSettings() {
  return <SignOutButton />;
}
