import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/button';
import { Text } from '@/components/text';
import { useDial } from '@/features/crisis/use-dial';
import { numbersIn, type PlanLine } from './plan';

/** Someone to call or text in one tap. The text starts out saying `opening`. */
export function Contact({ line, opening }: { line: PlanLine; opening: string }) {
  const { t } = useTranslation();
  const { dial: reach, fallback } = useDial();
  const name = line.text || line.phone;
  return (
    <>
      {numbersIn(line.phone).map(({ phone, dial }, index) => (
        <View key={index} className="flex-row items-center gap-2">
          <View className="flex-1">
            {line.text ? <Text variant="strong">{line.text}</Text> : null}
            <Text selectable variant="small" tone="muted">
              {phone}
            </Text>
          </View>
          {dial ? (
            <>
              <IconButton
                look="quiet"
                icon="chatbubble"
                label={t('safetyPlan.text', { name })}
                onPress={() => reach({ channel: 'sms', phone, dial, smsKeyword: opening })}
              />
              <IconButton
                look="action"
                icon="call"
                label={t('safetyPlan.call', { name })}
                onPress={() => reach({ channel: 'call', phone, dial })}
              />
            </>
          ) : null}
        </View>
      ))}
      {fallback}
    </>
  );
}
