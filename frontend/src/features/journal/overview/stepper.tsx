import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/button';
import { Text } from '@/components/text';

interface StepperProps {
  unit: 'day' | 'year';
  shown: string;
  isLast: boolean;
  onStep(step: -1 | 1): void;
}

export function Stepper({ unit, shown, isLast, onStep }: StepperProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 pb-1">
      <IconButton
        look="quiet"
        icon="chevron-back"
        label={t(`journal.${unit}.previous`)}
        onPress={() => onStep(-1)}
      />
      <Text role="heading" aria-level={2} aria-live="polite" variant="heading" className="flex-1 text-center">
        {shown}
      </Text>
      <IconButton
        look="quiet"
        icon="chevron-forward"
        label={t(`journal.${unit}.next`)}
        disabled={isLast}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
