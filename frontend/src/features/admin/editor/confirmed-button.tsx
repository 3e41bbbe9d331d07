import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Button } from '@/components/button';
import type { IconName } from '@/components/icon';
import { FailureNotice } from '@/components/notice';
import { ConfirmSheet } from '@/components/sheet';

interface ConfirmedButtonProps {
  icon: IconName;
  label: string;
  title: string;
  message: string;
  action(): Promise<unknown>;
}

/** Asks before taking something away from members, and shows a refusal beside the question. */
export function ConfirmedButton({ icon, label, action, ...question }: ConfirmedButtonProps) {
  const [isAsking, setIsAsking] = useState(false);
  const run = useMutation({ mutationFn: action, onSuccess: () => setIsAsking(false) });
  const ask = () => {
    run.reset();
    setIsAsking(true);
  };
  return (
    <>
      <Button look="quiet" icon={icon} label={label} onPress={ask} />
      {isAsking && (
        <ConfirmSheet
          deletes
          confirmLabel={label}
          isBusy={run.isPending}
          onConfirm={() => run.mutate()}
          onClose={() => setIsAsking(false)}
          {...question}
        >
          <FailureNotice error={run.error} />
        </ConfirmSheet>
      )}
    </>
  );
}
