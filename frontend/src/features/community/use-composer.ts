import { soundsHurtful } from '@remanso/core/community/hurtful';
import { findIdentifyingDetails } from '@remanso/core/community/identifying';
import type { PostedItem, StoryReplyRequest } from '@remanso/core/contracts';
import { useEffect, useState } from 'react';
import { useWatch, type DefaultValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { ZodType } from 'zod';
import { useContractForm } from '@/components/form';
import { isRefusal } from '@/lib/api/api-error';
import { api } from '@/lib/api/client';
import type { Contracts } from '@/lib/contracts';
import { newId } from '@/lib/ids';
import { useKeeper, type Kept } from '@/lib/kept-values';
import { checkRisk } from '@/lib/risk';
import { useShowsRisk } from '@/lib/use-shows-risk';
import { useIsOnline } from '@/store/connection';
import type { OpenQuestion, Question } from './question-sheet';
import { useStanding } from './use-standing';

const TYPING_PAUSE_MS = 1500;

interface Options<Values> {
  path: string;
  contract(contracts: Contracts): ZodType<Values>;
  draft: Kept<Values>;
  initial?: Partial<Values>;
  onPosted(post: PostedItem): void;
  onRisk(): void;
}

/** The way from typing a story or reply to its publication. Whatever stops it, the draft stays. */
export function useComposer<Values extends StoryReplyRequest>({
  path,
  contract,
  draft,
  initial,
  onPosted,
  onRisk,
}: Options<Values>) {
  const standing = useStanding();
  const canSend = useIsOnline() && !standing.data?.isSuspended;
  const [question, setQuestion] = useState<OpenQuestion>();
  const { keep, isUnkept } = useKeeper<Values>(draft.name);

  const ask = (asked: Question) => {
    Keyboard.dismiss();
    return new Promise<boolean>((answer) => setQuestion({ ...asked, answer }));
  };

  async function isAgreed(body: string, needsRules: boolean) {
    const details = findIdentifyingDetails(body);
    const isHurtful = soundsHurtful(body);
    if ((isHurtful || details.length > 0) && !(await ask({ about: 'words', details, isHurtful })))
      return false;
    return !needsRules || ask({ about: 'rules' });
  }

  const form = useContractForm<Values>({
    contract,
    initial: { id: newId(), body: '', ...initial, ...draft.value } as DefaultValues<Values>,
    async onSubmit(values) {
      const known = standing.data ?? (await standing.refetch({ throwOnError: true })).data;
      const needsRules = !known?.hasAcceptedRules;
      if (!(await isAgreed(values.body, needsRules).finally(() => setQuestion(undefined)))) return;
      if (needsRules) await api.put('/community/rules-acceptance').then(() => standing.refetch());

      const post = await api.post<PostedItem>(path, values).catch((error: unknown) => {
        if (isRefusal(error, 'already_posted')) form.reset({ ...values, id: newId() });
        throw error;
      });
      form.reset({ ...values, id: newId(), body: '' });
      onPosted(post);
      if (post.showsRisk) onRisk();
    },
  });

  const { control, subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => void keep(values.body ? values : undefined),
      }),
    [keep, subscribe],
  );

  // The server checks what is posted. This covers words that never get there: too short, refused or offline.
  const body = useWatch({ control }).body ?? '';
  const isUnsendableAtRisk = useShowsRisk(canSend ? '' : body, TYPING_PAUSE_MS);
  useEffect(() => {
    if (isUnsendableAtRisk) onRisk();
  }, [isUnsendableAtRisk, onRisk]);

  const send = () => {
    checkRisk(body).then(
      (isAtRisk) => isAtRisk && onRisk(),
      () => undefined,
    );
    form.submit();
  };
  return { form, send, canSend, question, isUnkept, standing: standing.data };
}
