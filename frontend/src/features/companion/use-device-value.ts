import { useEffect, useState } from 'react';
import { currentMember } from '@/store/session';

/**
 * State that outlives the app, sealed on this device. Undefined until it has been read.
 * On a full disk it still works while the app is open.
 */
export function useDeviceValue<Value>(name: string, initial: Value) {
  const [{ cache }] = useState(currentMember);
  const [stored, setStored] = useState<Value>();
  const [changed, setChanged] = useState<Value>();

  useEffect(() => {
    cache.get<Value>(name).then(
      (value) => setStored(value ?? initial),
      () => setStored(initial),
    );
  }, [cache, initial, name]);

  useEffect(() => {
    if (changed !== undefined) cache.set(name, changed).catch(() => undefined);
  }, [cache, changed, name]);

  const update = (change: (value: Value) => Value) =>
    setChanged((value) => change(value ?? stored ?? initial));
  return [changed ?? stored, update] as const;
}
