import type { Exercise } from '@remanso/core/contracts';
import { useIsFocused } from 'expo-router';
import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { FailureNotice } from '@/components/notice';
import { goBack, Screen } from '@/components/screen';
import { IsCovered } from '@/components/sheet';
import { useReadContent } from '@/components/translated';
import { HelpWhileWriting } from '@/features/journal/entry/help-offer';
import { GratitudeForm } from './gratitude-form';
import { Player } from './player/player';
import { PoolMessage } from './player/pool-message';
import { useRecordSession } from './use-record-session';

/** One go at an exercise: playing it, writing the lines that gratitude asks for, and the close. */
export function Practice({ exercise, onAgain }: { exercise: Exercise; onAgain(): void }) {
  const { t } = useTranslation();
  const title = useReadContent()(exercise.title);
  const isFocused = useIsFocused();
  const isCovered = use(IsCovered);
  const session = useRecordSession(exercise);
  const [playedSeconds, setPlayedSeconds] = useState<number>();
  const [note, setNote] = useState('');
  const asksForLines = exercise.category === 'gratitude';

  if (playedSeconds === undefined) {
    const finish = (seconds: number) => {
      setPlayedSeconds(seconds);
      if (!asksForLines) session.mutate(seconds);
    };
    return (
      <Player
        title={title}
        script={exercise}
        isInFront={isFocused && !isCovered}
        onBack={goBack}
        onFinish={finish}
      />
    );
  }
  if (asksForLines && !note) {
    const finish = (saved: string) => {
      setNote(saved);
      session.mutate(playedSeconds);
    };
    return <GratitudeForm title={title} onSaved={finish} />;
  }
  return (
    <Screen
      title={title}
      footer={
        <>
          <FailureNotice error={session.error} />
          {session.isError ? (
            <Button label={t('common.retry')} onPress={() => session.mutate(playedSeconds)} />
          ) : (
            <Button label={t('common.done')} isBusy={session.isPending} onPress={goBack} />
          )}
          <Button look="plain" label={t('exercises.again')} onPress={onAgain} />
        </>
      }
    >
      <HelpWhileWriting note={note} />
      <PoolMessage
        title={t('exercises.finished.title')}
        detail={t(note ? 'exercises.gratitude.saved' : 'exercises.finished.detail')}
      />
    </Screen>
  );
}
