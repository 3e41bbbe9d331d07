import type { Allergen } from '@remanso/core/content';
import type { Meal } from '@remanso/core/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { FallbackLabel, useReadContent } from '@/components/translated';

const ICONS = {
  breakfast: 'cafe-outline',
  lunch: 'sunny-outline',
  snack: 'nutrition-outline',
  dinner: 'moon-outline',
} as const;

function Allergens({ allergens }: { allergens: Allergen[] }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      <Text variant="tiny" tone="muted">
        {t(allergens.length > 0 ? 'diet.contains' : 'diet.noAllergens')}
      </Text>
      {allergens.map((allergen) => (
        <Badge key={allergen} tone="caution" label={t(`diet.allergens.${allergen}`)} />
      ))}
    </View>
  );
}

export function MealCard({ meal, action }: { meal: Meal; action?: ReactNode }) {
  const { t } = useTranslation();
  const read = useReadContent();
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center gap-2">
        <Icon name={ICONS[meal.slot]} size={18} tone="accent" />
        <Text variant="eyebrow" className="grow">
          {t(`diet.slots.${meal.slot}`)}
        </Text>
        {action}
      </View>
      <View className="gap-0.5">
        <Text variant="heading">{read(meal.name)}</Text>
        <Text variant="small" tone="calm">
          {read(meal.moodAim)}
        </Text>
      </View>
      <Text variant="small" tone="soft">
        {read(meal.ingredients)}
      </Text>
      <Allergens allergens={meal.allergens} />
      <FallbackLabel texts={[meal.name, meal.moodAim, meal.ingredients]} />
    </Card>
  );
}

/** Goes under any screen that shows meals. */
export function MealNote() {
  const { t } = useTranslation();
  return (
    <Text variant="small" tone="muted" className="px-2 pt-2">
      {t('diet.note')}
    </Text>
  );
}
