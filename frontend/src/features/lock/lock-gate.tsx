import { useEffect, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { PoolLight } from '@/components/pool';
import { IsCovered } from '@/components/sheet';
import { services } from '@/lib/services';
import { GateScreen } from './gate-screen';
import { coversApp, useLock } from './lock';

/** Sits above navigation. What it covers stays mounted, so a half-written note is there after unlocking. */
export function LockGate({ children }: { children: ReactNode }) {
  const isOn = useLock((lock) => lock.isOn);
  const isLocked = useLock((lock) => lock.isLocked);
  const isCovered = useLock(coversApp);

  useEffect(() => void services().biometrics.coverInSwitcher(isOn), [isOn]);

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <View className="flex-1 bg-page">
      <View
        aria-hidden={isCovered}
        collapsable={false}
        className={`flex-1 ${isCovered ? 'pointer-events-none opacity-0 web:invisible' : ''}`}
      >
        <IsCovered value={isCovered}>{children}</IsCovered>
      </View>
      {isCovered && (
        <View accessibilityViewIsModal className="absolute inset-0 bg-page">
          {isLocked ? (
            <GateScreen />
          ) : (
            <View className="flex-1 items-center justify-center">
              <PoolLight size={160} />
            </View>
          )}
        </View>
      )}
    </View>
  );
}
