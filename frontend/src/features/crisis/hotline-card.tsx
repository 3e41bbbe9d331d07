import type { Hotline } from '@remanso/core/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { FallbackLabel } from '@/components/translated';
import { joinFacts } from '@/lib/join-facts';
import { CHANNEL_ICONS, useLineWords } from './line-words';
import { useDial } from './use-dial';

/** One service. The whole top of the card dials; its text and WhatsApp numbers follow. */
export function HotlineCard({ line, inWriting }: { line: Hotline; inWriting: Hotline[] }) {
  const { t } = useTranslation();
  const { dial, fallback } = useDial();
  const wordsFor = useLineWords();
  const factsOf = (some: Hotline) => {
    const { hours, region, languages } = wordsFor(some);
    // No language stands beside an emergency number: nobody in danger should think it is not for them.
    return some.isEmergency
      ? joinFacts(t('crisis.inDanger'), hours, region)
      : joinFacts(hours, region, languages);
  };
  const { name, action, menu } = wordsFor(line);
  const facts = factsOf(line);
  const howTo = line.channel === 'call' ? menu : action;

  return (
    <View className="rounded-card border border-line-card bg-card">
      <Touchable
        aria-label={joinFacts(name, action, menu, facts)}
        onPress={() => dial(line)}
        className="flex-row items-center gap-3 rounded-card p-4"
      >
        <View className="flex-1 gap-0.5">
          <Text>{name}</Text>
          <Text variant="title">{line.phone}</Text>
          {howTo ? (
            <Text variant="label" tone="accent">
              {howTo}
            </Text>
          ) : null}
          <Text variant="small" tone="muted">
            {facts}
          </Text>
          <FallbackLabel texts={[line.hours, line.region].filter((text) => text !== null)} />
        </View>
        <View
          className={`h-14 w-14 items-center justify-center rounded-full ${line.isEmergency ? 'bg-help' : 'bg-action'}`}
        >
          <Icon name={CHANNEL_ICONS[line.channel]} size={24} tone="white" />
        </View>
      </Touchable>
      {inWriting.map((other) => (
        <Touchable
          key={other.id}
          onPress={() => dial(other)}
          className="mx-4 min-h-12 flex-row items-center gap-3 border-t border-line-card py-2"
        >
          <Icon name={CHANNEL_ICONS[other.channel]} tone="accent" />
          <View className="flex-1">
            <Text variant="label" tone="accent">
              {wordsFor(other).action}
            </Text>
            {factsOf(other) !== facts && (
              <Text variant="small" tone="muted">
                {factsOf(other)}
              </Text>
            )}
          </View>
          <Icon name="chevron-forward" size={18} tone="muted" />
        </Touchable>
      ))}
      {fallback}
    </View>
  );
}
