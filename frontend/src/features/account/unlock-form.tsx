import type { FieldProblem } from '@remanso/core/refusals';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FormField, useContractForm } from '@/components/form';
import { FailureNotice } from '@/components/notice';
import { ApiError } from '@/lib/api/api-error';
import { readRecoveryCode } from '@/lib/vault/recovery-code';
import { recoveryKeyOf } from '@/lib/vault/wraps';
import { INPUT_KINDS } from './input-kinds';
import { usePasswordKeys } from './use-password-keys';

interface UnlockFormProps {
  /** Null for an account that has no password. */
  email: string | null;
  /** Resolves with whether the key opened anything. */
  open(opener: Uint8Array): Promise<boolean>;
}

const problem = (secret: FieldProblem) => new ApiError('invalid', { secret });

function keyOfCode(typed: string) {
  const secret = readRecoveryCode(typed);
  if (!secret) throw problem('recovery_mistyped');
  return recoveryKeyOf(secret);
}

/** Asks for a recovery code, or for the password that was in use when the text was written. Neither is sent. */
export function UnlockForm({ email, open }: UnlockFormProps) {
  const { t } = useTranslation();
  const { derive, progress } = usePasswordKeys();
  const [usesPassword, setUsesPassword] = useState(false);
  const { control, submit, reset, isBusy, failure } = useContractForm({
    contract: (contracts) => contracts.unlockForm,
    initial: { secret: '' },
    async onSubmit({ secret }) {
      const opener = email && usesPassword ? (await derive(email, secret)).wrappingKey : keyOfCode(secret);
      if (!(await open(opener))) throw problem('opens_nothing');
    },
  });
  const switchWay = () => {
    reset();
    setUsesPassword(!usesPassword);
  };
  const field = usesPassword
    ? { label: t('account.password'), hint: t('recovery.unlock.passwordHint'), ...INPUT_KINDS.password }
    : { label: t('recovery.title'), hint: t('recovery.unlock.codeHint'), ...INPUT_KINDS.capitals };

  return (
    <Card className="gap-3">
      <FormField key={field.label} control={control} name="secret" onSubmitEditing={submit} {...field} />
      {progress}
      <FailureNotice error={failure} />
      <Button icon="lock-open-outline" label={t('recovery.unlock.action')} isBusy={isBusy} onPress={submit} />
      {email ? (
        <Button
          look="plain"
          label={t(usesPassword ? 'recovery.unlock.useCode' : 'recovery.unlock.usePassword')}
          disabled={isBusy}
          onPress={switchWay}
        />
      ) : null}
    </Card>
  );
}
