import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FailureNotice, Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { ImportSteps } from './import-steps';
import { FileRefusal, IMPORT_LIMITS } from './readers/reading';
import { useFileReading } from './use-import';

export function ImportScreen() {
  const { t } = useTranslation();
  const { reading, isReading, error, choose, putAside } = useFileReading();
  if (reading) return <ImportSteps reading={reading} onChooseAnother={putAside} />;

  return (
    <Screen
      title={t('journalImport.title')}
      footer={
        <>
          {error instanceof FileRefusal ? (
            <Notice
              tone="problem"
              icon="alert-circle-outline"
              message={t(`journalImport.refused.${error.problem}`, {
                ...IMPORT_LIMITS,
                detail: error.detail,
              })}
            />
          ) : (
            <FailureNotice error={error} />
          )}
          <Button
            icon="document-outline"
            label={t(isReading ? 'journalImport.reading' : 'journalImport.choose')}
            isBusy={isReading}
            onPress={choose}
          />
        </>
      }
    >
      <Text role="heading" aria-level={2} variant="heading">
        {t('journalImport.invitation')}
      </Text>
      <Text variant="small" tone="soft">
        {t('journalImport.howItWorks', IMPORT_LIMITS)}
      </Text>
      {(['daylio', 'pixy', 'remanso'] as const).map((app) => (
        <Card key={app} className="gap-1">
          <Text variant="eyebrow">{t(`journalImport.apps.${app}.name`)}</Text>
          <Text variant="small">{t(`journalImport.apps.${app}.how`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
