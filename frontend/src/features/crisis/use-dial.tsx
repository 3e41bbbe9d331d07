import { hotlineLink, type Reachable } from '@remanso/core/hotlines';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CopyButton } from '@/components/copy-button';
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
      <CopyButton look="action" text={target.phone} />
    </Sheet>
  );
}
