import { services } from './services';

/** A typed slot in the device's secure store. */
export function secretSlot<Value>(name: string) {
  return {
    async read(): Promise<Value | null> {
      const stored = await services().secrets.get(name);
      return stored === null ? null : (JSON.parse(stored) as Value);
    },
    write: (value: Value) => services().secrets.set(name, JSON.stringify(value)),
    clear: () => services().secrets.remove(name),
  };
}
