import { RULING_REASONS, type RulingAction, type RulingReason } from '@remanso/core/community';
import { useMutation } from '@tanstack/react-query';
import { createContext, use, useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/button';
import { FailureNotice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { refreshCommunity } from '@/features/community/use-posts';
import { isFinalRefusal } from '@/lib/api/api-error';
import { api } from '@/lib/api/client';
import { useIsOnline } from '@/store/connection';
import { Quote } from './quote';

interface Ruling {
  label: string;
  action: RulingAction;
  /** Under `/moderation`. */
  path: string;
  /** The text or alias being ruled on, as a reminder. */
  about?: string | null;
  version?: number;
}

const BeginRuling = createContext<(ruling: Ruling) => void>(() => undefined);

function ReasonSheet({ label, action, path, about, version, onClose }: Ruling & { onClose(): void }) {
  const { t } = useTranslation();
  const { mutate, error, isPending, variables } = useMutation({
    mutationFn: (reason: RulingReason) => api.post(`/moderation/${path}`, { reason, version }),
    onError: () => void refreshCommunity(),
    async onSuccess() {
      await refreshCommunity();
      onClose();
      showToast(t(`moderation.done.${action}`));
    },
  });
  return (
    <Sheet title={label} onClose={onClose}>
      {about ? <Quote text={about} lines={2} /> : null}
      <FailureNotice error={error} />
      {isFinalRefusal(error) ? (
        <Button label={t('community.notice.dismiss')} onPress={onClose} />
      ) : (
        <>
          <Text variant="small" tone="muted">
            {t('moderation.chooseReason')}
          </Text>
          {RULING_REASONS[action].map((reason) => (
            <Button
              key={reason}
              look="quiet"
              label={t(`community.reasons.${reason}`)}
              disabled={isPending}
              isBusy={isPending && variables === reason}
              onPress={() => mutate(reason)}
            />
          ))}
        </>
      )}
    </Sheet>
  );
}

/** Holds the sheet outside the list, so that it can still explain itself after its item has left the queue. */
export function RulingHost({ children }: { children: ReactNode }) {
  const [ruling, setRuling] = useState<Ruling>();
  return (
    <BeginRuling value={setRuling}>
      {children}
      {ruling && <ReasonSheet {...ruling} onClose={() => setRuling(undefined)} />}
    </BeginRuling>
  );
}

type Looks = Pick<ComponentProps<typeof Button>, 'look' | 'icon' | 'className'>;

/** The first of a ruling's two taps. The second is its reason. With an `icon`, the button is round. */
export function RulingButton({ look = 'quiet', icon, className, ...ruling }: Ruling & Looks) {
  const begin = use(BeginRuling);
  const button = {
    label: ruling.label,
    look,
    className,
    disabled: !useIsOnline(),
    onPress: () => begin(ruling),
  };
  return icon ? <IconButton icon={icon} {...button} /> : <Button {...button} />;
}
