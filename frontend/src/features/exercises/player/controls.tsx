import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/button';
import type { IconName } from '@/components/icon';
import { useGuidance } from './guidance';

function GuidanceSwitch({ name, icon }: { name: 'voice' | 'haptics'; icon: IconName }) {
  const { t } = useTranslation();
  const isOn = useGuidance((guidance) => guidance[name]);
  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      look={isOn ? 'action' : 'quiet'}
      icon={icon}
      label={t(`exercises.player.${name}`)}
      onPress={() => useGuidance.setState({ [name]: !isOn })}
      className={`border-2 ${isOn ? 'border-bubble' : 'border-transparent'}`}
    />
  );
}

interface ControlsProps {
  isPlaying: boolean;
  onToggle(): void;
  /** The two buttons after Pause. */
  children: ReactNode;
}

export function Controls({ isPlaying, onToggle, children }: ControlsProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center justify-center gap-3 pt-2">
      <GuidanceSwitch name="voice" icon="volume-medium-outline" />
      <GuidanceSwitch name="haptics" icon="radio-outline" />
      <IconButton
        look="action"
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'exercises.player.pause' : 'exercises.player.resume')}
        onPress={onToggle}
        className="h-16 w-16"
      />
      {children}
    </View>
  );
}
