import { hotlineLink, type Reachable } from '@remanso/core/hotlines';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { services } from '@/lib/services';

/** Opens the dialer or a message. Render `fallback`, which shows the number when the device cannot. */
export function useDial() {
  const [unreached, setUnreached] = useState<Reachable>();
  return {
    dial: (target: Reachable) =>
      void services()
        .openLink(hotlineLink(target))
        .catch(() => setUnreached(target)),
    fallback: unreached && <NumberSheet target={unreached} onClose={() => setUnreached(undefined)} />,
  };
}

function NumberSheet({ target, onClose }: { target: Reachable; onClose(): void }) {
  const { t } = useTranslation();
  const [isCopied, setIsCopied] = useState(false);
  const copy = () => void setStringAsync(target.phone).then(setIsCopied, () => setIsCopied(false));
  return (
    <Sheet title={t(`crisis.byHand.${target.channel}.title`)} offersHelp={false} onClose={onClose}>
      <Text tone="soft">{t(`crisis.byHand.${target.channel}.detail`)}</Text>
      <Text selectable variant="display" className="rounded-card bg-raised-2 px-2 py-8 text-center">
        {target.phone}
      </Text>
      {target.smsKeyword ? (
        <Text selectable className="text-center">
          {t('crisis.byHand.message', { message: target.smsKeyword })}
        </Text>
      ) : null}
      <Button
        aria-live="polite"
        icon={isCopied ? 'checkmark' : 'copy-outline'}
        label={t(isCopied ? 'common.copied' : 'common.copy')}
        onPress={copy}
      />
    </Sheet>
  );
}
