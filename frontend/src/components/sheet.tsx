import { createContext, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from './button';
import { HelpNow, openCrisis } from './help-now';
import { Text } from './text';

/** True while something covers the app. Native modals draw above any cover, so they must hide themselves. */
export const IsCovered = createContext(false);

const CLOSING_MS = 300;

/** For opening a sheet as another one closes. iOS drops a modal that is presented before the last has gone. */
export function afterSheetCloses(open: () => void) {
  if (Platform.OS === 'ios') setTimeout(open, CLOSING_MS);
  else open();
}

export interface SheetProps {
  title: string;
  onClose(): void;
  children?: ReactNode;
  /** False for a sheet that brings its own list. */
  scrolls?: boolean;
  /** False on a screen that is help already. */
  offersHelp?: boolean;
}

/** Open for as long as it is rendered. */
export function Sheet({ title, onClose, children, scrolls = true, offersHelp = true }: SheetProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const getHelp = () => {
    onClose();
    openCrisis();
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={!use(IsCovered)}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        className="flex-1 items-center bg-scrim"
        style={{ paddingTop: top }}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
        <View className="min-h-16 w-full max-w-column items-end px-4 py-3">
          {offersHelp && <HelpNow onPress={getHelp} />}
        </View>
        <View
          className={`mt-auto w-full max-w-column rounded-t-card border border-b-0 border-line-card bg-page ${scrolls ? 'shrink' : 'flex-1'}`}
          style={{ paddingBottom: bottom }}
        >
          <View className="flex-row items-center py-2 pl-4 pr-2">
            <Text role="heading" aria-level={2} variant="heading" className="flex-1">
              {title}
            </Text>
            <IconButton label={t('common.close')} icon="close" onPress={onClose} />
          </View>
          {scrolls ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4 pb-4">
              {children}
            </ScrollView>
          ) : (
            <View className="flex-1 gap-3 px-4">{children}</View>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmProps extends SheetProps {
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  /** Whether confirming removes something, which makes its button red. */
  deletes?: boolean;
  isBusy?: boolean;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  deletes,
  isBusy,
  children,
  ...sheet
}: ConfirmProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet}>
      <Text tone="soft">{message}</Text>
      {children}
      <Button look={deletes ? 'red' : 'action'} label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
      <Button look="quiet" label={t('common.cancel')} onPress={sheet.onClose} />
    </Sheet>
  );
}
