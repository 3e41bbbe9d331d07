import { useEffect, useState } from 'react';
import { useKeeper, useKept } from '@/lib/kept-values';

/**
 * State that outlives the app, sealed on this device. Undefined until it has been read.
 * On a full disk it still works while the app is open.
 */
export function useDeviceValue<Value>(name: string, initial: Value) {
  const kept = useKept<Value>(name);
  const stored = kept && (kept.value ?? initial);
  const { keep } = useKeeper<Value>(name);
  const [changed, setChanged] = useState<Value>();
  useEffect(() => {
    if (changed !== undefined) void keep(changed);
  }, [changed, keep]);

  const update = (change: (value: Value) => Value) =>
    setChanged((value) => change(value ?? stored ?? initial));
  return [changed ?? stored, update] as const;
}
