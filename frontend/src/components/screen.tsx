import { router } from 'expo-router';
import { createContext, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSession } from '@/store/session';
import { useSettings } from '@/store/settings';
import { Backdrop } from './backdrop';
import { IconButton } from './button';
import { HelpNow } from './help-now';
import { Text } from './text';

/** True inside the tabs, where there is no way back and the tab bar already clears the home bar. */
export const InTabs = createContext(false);

export function goHome() {
  if (useSession.getState().member) router.replace('/');
  else router.replace(useSettings.getState().hasAcceptedDisclaimer ? '/sign-in' : '/welcome');
}

/** After a deep link or a reload there is no history, so back leads home. */
export const goBack = () => (router.canGoBack() ? router.back() : goHome());

export interface ScreenProps {
  title: string;
  children: ReactNode;
  /** Null hides the back button. */
  onBack?: (() => void) | null;
  /** Shown before the title. */
  mark?: ReactNode;
  /** Takes the place of Help now. Only for screens that are help, or that stand outside navigation. */
  help?: ReactNode;
  /** Stays in view, above the keyboard: the place for the main action. */
  footer?: ReactNode;
  /** False for a screen that brings its own list. */
  scrolls?: boolean;
  /** Gives staff tables more room at a desk. */
  isWide?: boolean;
}

export function Screen({
  title,
  children,
  onBack,
  mark,
  help = <HelpNow />,
  footer,
  scrolls = true,
  isWide,
}: ScreenProps) {
  const { t } = useTranslation();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const isTab = use(InTabs);
  const back = onBack === undefined && !isTab ? goBack : onBack;
  const column = `w-full self-center px-4 ${isWide ? 'max-w-desk' : 'max-w-column'}`;

  return (
    <View
      role="main"
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom: isTab ? 0 : bottom }}
    >
      <Backdrop />
      <View className={`${column} flex-row flex-wrap-reverse items-center justify-end gap-x-2 py-3`}>
        <View className="min-h-11 grow basis-[8rem] flex-row items-center gap-1">
          {back && (
            <IconButton label={t('common.back')} icon="chevron-back" onPress={back} className="-ml-3" />
          )}
          {mark}
          <Text role="heading" aria-level={1} variant="title" className="flex-1">
            {title}
          </Text>
        </View>
        {help}
      </View>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {scrolls ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName={`${column} grow gap-3 pb-6`}
          >
            {children}
          </ScrollView>
        ) : (
          <View className={`${column} flex-1`}>{children}</View>
        )}
        {footer ? <View className={`${column} gap-2 py-3`}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}
