import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { FailureNotice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { showToast } from '@/components/toast';
import { ReportForm } from './report-form';

interface ReplySheetProps {
  text: string;
  onRetry?(): void;
  onClose(): void;
}

export function ReplySheet({ text, onRetry, onClose }: ReplySheetProps) {
  const { t } = useTranslation();
  const [isReporting, setIsReporting] = useState(false);
  const copy = useMutation({
    async mutationFn() {
      if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text.');
      onClose();
      showToast(t('common.copied'));
    },
  });
  const retry = () => {
    onClose();
    onRetry?.();
  };

  if (isReporting) {
    return (
      <Sheet title={t('companion.report.title')} onClose={onClose}>
        <ReportForm text={text} onSent={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('companion.reply.options')} onClose={onClose}>
      <FailureNotice error={copy.error} />
      <Button look="quiet" icon="copy-outline" label={t('common.copy')} onPress={() => copy.mutate()} />
      {onRetry && <Button look="quiet" icon="refresh" label={t('companion.reply.again')} onPress={retry} />}
      <Button
        look="quiet"
        icon="flag-outline"
        label={t('companion.report.title')}
        onPress={() => setIsReporting(true)}
      />
    </Sheet>
  );
}
