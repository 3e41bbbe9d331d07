import { secretSlot } from '../secrets';
import { services } from '../services';

/** A journal on this device whose session has ended. The token only serves to ask whether to erase it. */
type LeftBehind = { refreshToken: string } | 'being cleared';

const slot = secretSlot<Record<string, LeftBehind | undefined>>('left-behind');

/** By member id. */
export const readLeftBehind = async () => (await slot.read()) ?? {};

export const noteLeftBehind = (userId: string, note: LeftBehind | undefined) =>
  services().storage.exclusive(async () => {
    const notes = { ...(await readLeftBehind()), [userId]: note };
    await (Object.values(notes).some(Boolean) ? slot.write(notes) : slot.clear());
  });
