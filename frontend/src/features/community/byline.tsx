import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { joinFacts } from '@/lib/join-facts';

const FILLS = ['bg-mood-1', 'bg-mood-2', 'bg-mood-3', 'bg-mood-4', 'bg-mood-5'];
const SIGNS = ['leaf', 'water', 'moon', 'flower', 'cloud', 'sunny', 'sparkles'] as const;

/** An alias always gets the same mark, so that a thread is easy to follow. */
function AliasMark({ alias }: { alias: string | null }) {
  const sum = [...(alias ?? '')].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return (
    <View
      className={`h-10 w-10 items-center justify-center rounded-full ${alias ? FILLS[sum % FILLS.length] : 'bg-raised-3'}`}
    >
      {alias ? (
        <Icon name={SIGNS[sum % SIGNS.length] ?? 'leaf'} tone="page" />
      ) : (
        <Icon name="person-outline" />
      )}
    </View>
  );
}

interface BylineProps {
  alias: string | null;
  /** Shown when there is no alias. */
  unnamed?: string;
  details: (string | false | null)[];
  /** An action at the end of the line. */
  children?: ReactNode;
}

export function Byline({ alias, unnamed, details, children }: BylineProps) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      <AliasMark alias={alias} />
      <View className="grow basis-[7rem]">
        <Text variant="strong">{alias ?? unnamed}</Text>
        <Text variant="small" tone="muted">
          {joinFacts(...details)}
        </Text>
      </View>
      {children}
    </View>
  );
}
