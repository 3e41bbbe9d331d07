import type { Hotline } from '@remanso/core/contracts';
import { inLanguage } from '@remanso/core/languages';
import { View } from 'react-native';
import { CARD } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useLanguage } from '@/store/settings';
import { dial } from './dial';

const ICONS = { call: 'call', sms: 'chatbubble', whatsapp: 'logo-whatsapp' } as const;

export function HotlineCard({ line }: { line: Hotline }) {
  const language = useLanguage();
  return (
    <Touchable onPress={() => dial(line)} className={`${CARD} flex-row items-center gap-3`}>
      <View className="flex-1">
        <Text>{inLanguage(line.name, language).text}</Text>
        <Text variant="title">{line.phone}</Text>
        {line.hours && (
          <Text variant="small" tone="muted">
            {inLanguage(line.hours, language).text}
          </Text>
        )}
      </View>
      <View
        className={`h-14 w-14 items-center justify-center rounded-full ${line.isEmergency ? 'bg-help' : 'bg-action'}`}
      >
        <Icon name={ICONS[line.channel]} size={24} tone="white" />
      </View>
    </Touchable>
  );
}
