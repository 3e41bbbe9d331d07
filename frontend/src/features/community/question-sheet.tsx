import type { IdentifyingDetail } from '@remanso/core/community/identifying';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useSettled } from '@/lib/use-settled';
import { Rules } from './rules';

/** What an author may be asked before their text goes out. */
export type Question =
  { about: 'rules' } | { about: 'words'; details: IdentifyingDetail[]; isHurtful: boolean };
export type OpenQuestion = Question & { answer(goesOn: boolean): void };

const ICONS = {
  phone: 'call-outline',
  email: 'mail-outline',
  link: 'link-outline',
  handle: 'at-outline',
} as const;

const DOUBLE_TAP_MS = 500;

export function QuestionSheet({ question, isReply }: { question?: OpenQuestion; isReply?: boolean }) {
  const { t } = useTranslation();
  // The button that goes on appears where Send was, so a double tap would press it unread.
  const isFresh = useSettled(question, DOUBLE_TAP_MS) !== question;
  if (!question) return null;
  const goOn = () => question.answer(true);
  const stop = () => question.answer(false);

  if (question.about === 'rules') {
    return (
      <Sheet title={t('community.rules.title')} onClose={stop}>
        <Rules />
        <Button label={t('community.rules.accept')} disabled={isFresh} onPress={goOn} />
      </Sheet>
    );
  }
  const { details, isHurtful } = question;
  return (
    <Sheet
      title={t(isHurtful ? 'community.check.hurtfulTitle' : 'community.check.identifyingTitle')}
      onClose={stop}
    >
      {isHurtful && (
        <Text tone="soft">
          {t(isReply ? 'community.check.hurtfulReply' : 'community.check.hurtfulStory')}
        </Text>
      )}
      {details.length > 0 && <Text tone="soft">{t('community.check.identifying')}</Text>}
      {details.map((detail) => (
        <Notice
          key={detail}
          tone="caution"
          icon={ICONS[detail]}
          message={t(`community.check.details.${detail}`)}
        />
      ))}
      <Button label={t('community.check.edit')} onPress={stop} />
      <Button look="quiet" label={t('community.check.sendAnyway')} disabled={isFresh} onPress={goOn} />
    </Sheet>
  );
}
