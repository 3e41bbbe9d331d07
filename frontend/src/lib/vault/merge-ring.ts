import type { KeysRequest, WrappedKey } from '@remanso/core/contracts';
import { isFinalRefusal } from '../api/api-error';
import type { ApiClient } from '../api/client';
import { openBytes } from './box';
import { changeHeldKeys, idsOf, type HeldKeys } from './held-keys';
import type { PasswordKeys } from './password';
import { newDataKey, type DataKey } from './vault';
import { openRing, wrapRing } from './wraps';

export interface RingAccess {
  api: Pick<ApiClient, 'post'>;
  userId: string;
  /** The account's current password, when it has just been typed. */
  password?: PasswordKeys;
  /** The key of a recovery code, or of a password that may be an earlier one. */
  opener?: Uint8Array;
}

/** Gives this device every key it can open, and the server every wrap it lacks. Safe to interrupt and repeat. */
export async function mergeRing(access: RingAccess, onServer: WrappedKey[]): Promise<DataKey[]> {
  const held = await takeIn(access, onServer);
  if (hasEveryWrap(onServer, held, access.password)) return held.ring;
  try {
    return (await takeIn(access, await deposit(access, held))).ring;
  } catch (error) {
    // A refused wrap must not shut a member out of keys they hold. The status makes sign-out warn them.
    if (isFinalRefusal(error)) return held.ring;
    throw error;
  }
}

/** For a device that can open no key. With `onlyIfFirst`, it yields to a device that was quicker. */
export async function startNewKey(access: RingAccess, { onlyIfFirst = false } = {}): Promise<DataKey[]> {
  // Stored before it is sent: were the reply lost, the server would have a key that nobody holds.
  const held = await changeHeldKeys(access.userId, ({ ring, status }) => ({
    ring: ring.length > 0 ? ring : [newDataKey()],
    status: { ...status, isOnServer: false },
  }));
  const onServer = await deposit(access, held, onlyIfFirst);

  // A key that lost the race has sealed nothing.
  const beaten = idsOf(held.ring).filter((keyId) => !idsOf(onServer).includes(keyId));
  await changeHeldKeys(access.userId, ({ ring, status }) => ({
    ring: ring.filter(({ keyId }) => !beaten.includes(keyId)),
    status,
  }));
  return mergeRing(access, onServer);
}

function deposit({ api, password }: RingAccess, { ring, status }: HeldKeys, onlyIfFirst?: boolean) {
  const keys = wrapRing(ring, { wrappingKey: password?.wrappingKey, savedIds: status.savedIds });
  const request: KeysRequest = { keys, credential: password?.credential, onlyIfFirst };
  return api.post<WrappedKey[]>('/keys', request);
}

const takeIn = ({ userId, password, opener }: RingAccess, onServer: WrappedKey[]) =>
  changeHeldKeys(userId, (held) => {
    const ring = openRing(onServer, held.ring, opener ?? password?.wrappingKey);
    const opened = onServer.filter(({ keyId }) => idsOf(ring).includes(keyId));
    // Whoever types a code has saved it.
    const saved = opened.filter((key) => key.isCodeSaved || (opener && openBytes(key.recoveryWrap, opener)));
    const savedIds = [...held.status.savedIds, ...idsOf(saved)];
    const status = {
      savedIds: idsOf(ring).filter((keyId) => savedIds.includes(keyId)),
      isOnServer: areLinked(onServer, ring),
      opensWithPassword: opened.some((key) => key.isPasswordCurrent),
      hasLockedKeys: opened.length < onServer.length,
    };
    return { ring, status };
  });

/** Whether the server has each of these keys, wrapped under each of the others. */
const areLinked = (onServer: WrappedKey[], ring: DataKey[]) =>
  ring.every((own) => {
    const wrapped = onServer.find(({ keyId }) => keyId === own.keyId);
    return wrapped && ring.every((other) => other === own || other.keyId in wrapped.ringWraps);
  });

const hasEveryWrap = (onServer: WrappedKey[], { ring, status }: HeldKeys, password?: PasswordKeys) =>
  status.isOnServer &&
  onServer
    .filter(({ keyId }) => idsOf(ring).includes(keyId))
    .every(
      ({ keyId, isCodeSaved, isPasswordCurrent, passwordWrap }) =>
        isCodeSaved === status.savedIds.includes(keyId) &&
        (!password || (isPasswordCurrent && openBytes(passwordWrap ?? '', password.wrappingKey))),
    );
