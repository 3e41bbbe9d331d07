import { COMPANION_REPORT_REASONS, type CompanionReportReason } from '@remanso/core/community';
import type { CompanionReportRequest } from '@remanso/core/contracts';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ChipChoice } from '@/components/chip';
import { FailureNotice } from '@/components/notice';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { api } from '@/lib/api/client';
import { newId } from '@/lib/ids';
import { useLanguage } from '@/store/settings';

export function ReportForm({ text, onSent }: { text: string; onSent(): void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  // Never the message's own id, which the server could trace to its member.
  const [id] = useState(newId);
  const [reason, setReason] = useState<CompanionReportReason>();
  const report = useMutation({
    mutationFn: (request: CompanionReportRequest) => api.post('/moderation/companion-reports', request),
    onSuccess() {
      onSent();
      showToast(t('companion.report.sent'));
    },
  });

  return (
    <>
      <Text variant="small" tone="soft">
        {t('companion.report.about')}
      </Text>
      <Card>
        <Text variant="small">{text}</Text>
      </Card>
      <Section title={t('companion.report.why')}>
        <ChipChoice<CompanionReportReason>
          label={t('companion.report.why')}
          options={COMPANION_REPORT_REASONS}
          labelOf={(option) => t(`moderation.companion.reasons.${option}`)}
          value={reason}
          onChange={setReason}
        />
      </Section>
      <FailureNotice error={report.error} />
      <Button
        label={t('companion.report.agree')}
        disabled={!reason}
        isBusy={report.isPending}
        onPress={() => reason && report.mutate({ id, text, language, reason })}
      />
    </>
  );
}
