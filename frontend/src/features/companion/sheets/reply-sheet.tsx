import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { CopyButton } from '@/components/copy-button';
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
  const onCopied = () => {
    onClose();
    showToast(t('common.copied'));
  };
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
      <CopyButton text={text} onCopied={onCopied} />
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
