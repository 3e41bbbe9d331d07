import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Point } from '@/components/explanations';
import { Sheet } from '@/components/sheet';

const POINTS = [
  ['what', 'sparkles-outline'],
  ['where', 'server-outline'],
  ['kept', 'lock-closed-outline'],
] as const;

export function ConsentSheet({ onAnswer }: { onAnswer(hasConsented: boolean): void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('companion.consent.title')} onClose={() => onAnswer(false)}>
      {POINTS.map(([point, icon]) => (
        <Point key={point} icon={icon} text={t(`companion.consent.${point}`)} />
      ))}
      <Button label={t('companion.consent.agree')} onPress={() => onAnswer(true)} className="mt-1" />
      <Button look="quiet" label={t('companion.consent.decline')} onPress={() => onAnswer(false)} />
    </Sheet>
  );
}
