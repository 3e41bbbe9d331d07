import { useDeviceValue } from './use-device-value';

export interface Choices {
  hasConsented: boolean;
  sharesMoods: boolean;
  /** Null after asking for a new conversation. */
  conversationId?: string | null;
}

const AT_FIRST: Choices = { hasConsented: false, sharesMoods: false };

/** What the member has chosen for the companion on this device. */
export function useChoices() {
  const [choices, update] = useDeviceValue('companion.choices', AT_FIRST);
  return { choices, choose: (changes: Partial<Choices>) => update((old) => ({ ...old, ...changes })) };
}
