import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Row } from '@/components/row';
import { Sheet } from '@/components/sheet';
import { showToast } from '@/components/toast';
import { Switch } from '@/components/toggles';
import type { Choices } from '../use-choices';

interface OptionsProps {
  choices: Choices;
  onChoose(changes: Partial<Choices>): void;
  onClose(): void;
}

export function OptionsSheet({ choices, onChoose, onClose }: OptionsProps) {
  const { t } = useTranslation();
  const openSafety = () => {
    onClose();
    router.navigate('/companion-safety');
  };
  const withdraw = () => {
    onChoose({ hasConsented: false, sharesMoods: false });
    onClose();
    showToast(t('companion.options.withdrawn'));
  };
  return (
    <Sheet title={t('companion.options.title')} onClose={onClose}>
      <Card>
        <Switch
          label={t('companion.options.moods')}
          detail={t('companion.options.moodsDetail')}
          isOn={choices.sharesMoods}
          onChange={(sharesMoods) => onChoose({ sharesMoods })}
        />
      </Card>
      <Row
        icon="heart-outline"
        title={t('companion.safety.title')}
        detail={t('companion.safety.about')}
        onPress={openSafety}
      />
      {choices.hasConsented && (
        <Button look="plain" label={t('companion.options.withdraw')} onPress={withdraw} />
      )}
    </Sheet>
  );
}
