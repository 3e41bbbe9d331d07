import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Button } from './button';
import { Text } from './text';

interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

const useToast = create<{ toast?: Toast }>(() => ({}));
const dismiss = () => useToast.setState({ toast: undefined });

/** A short confirmation that goes away by itself. Failures belong on the screen instead. */
export function showToast(message: string, action?: Toast['action']) {
  useToast.setState({ toast: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost() {
  const { toast } = useToast();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(dismiss, toast.action ? 8000 : 3000);
    return () => clearTimeout(timer);
  }, [toast]);

  const act = () => {
    dismiss();
    toast?.action?.onPress();
  };
  return (
    <View
      role="status"
      className={`absolute bottom-20 max-w-[90%] self-center ${toast?.action ? '' : 'pointer-events-none'}`}
      style={{ marginBottom: bottom }}
    >
      {toast && (
        <View className="min-h-12 flex-row items-center rounded-control border border-line-input bg-raised-2 px-4">
          <Text variant="label" className="shrink py-2">
            {toast.message}
          </Text>
          {toast.action && <Button look="plain" label={toast.action.label} onPress={act} className="-mr-4" />}
        </View>
      )}
    </View>
  );
}
