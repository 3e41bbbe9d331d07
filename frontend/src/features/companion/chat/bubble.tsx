import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { IconButton } from '@/components/button';
import { Text } from '@/components/text';
import type { Message } from '../history/messages';

const BUBBLE = 'max-w-[86%] shrink gap-2 rounded-control px-4 py-3';
const THEIRS = `${BUBBLE} self-start rounded-bl-md bg-raised-2`;

export function MessageBubble({ message, onOptions }: { message: Message; onOptions(reply: Message): void }) {
  const { t } = useTranslation();
  const text = message.state === 'open' ? message.content.text : t(`common.sealed.${message.state}`);
  if (message.fields.role === 'user') {
    return (
      <View className={`${BUBBLE} self-end rounded-br-md bg-bubble`}>
        <Text tone="page" selectable>
          {text}
        </Text>
      </View>
    );
  }
  return (
    <View className="flex-row items-end">
      <View className={THEIRS}>
        <Text>{text}</Text>
        {message.content?.isCutOff && <Badge icon="pause-outline" label={t('companion.cutOff')} />}
      </View>
      {message.content && (
        <IconButton
          icon="ellipsis-horizontal"
          label={t('companion.reply.options')}
          onPress={() => onOptions(message)}
        />
      )}
    </View>
  );
}

export function StreamingBubble({ text }: { text: string }) {
  const { t } = useTranslation();
  return (
    <View aria-busy className={THEIRS}>
      <Text tone={text ? 'ink' : 'muted'}>{text || t('companion.writing')}</Text>
    </View>
  );
}

/** Our own fixed words, for a message that showed risk and got no whole reply. */
export function CareBubble() {
  const { t } = useTranslation();
  return (
    <View className="gap-1 rounded-control bg-raised-2 p-3">
      <Text variant="eyebrow">{t('companion.care.from')}</Text>
      <Text variant="small">{t('companion.care.message')}</Text>
    </View>
  );
}
