import { COMPANION_LIMITS } from '@remanso/core/companion';
import type { PastMessage } from '@remanso/core/contracts';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { newId } from '@/lib/ids';
import { checkRisk } from '@/lib/risk';
import { currentMember } from '@/store/session';
import { useLanguage } from '@/store/settings';
import { requestReply } from './request-reply';

declare module '@/lib/records/record-types' {
  interface RecordContents {
    conversation: { title: string };
    message: { text: string };
  }
}

const TITLE_LENGTH = 40;

export function useTurn(conversationId: string, onSaved: () => void) {
  const language = useLanguage();
  const [streamed, setStreamed] = useState('');

  async function play(text: string) {
    const { records } = currentMember();
    const keep = (role: PastMessage['role'], text: string, flaggedCrisis: boolean) =>
      records.save('message', {
        id: newId(),
        at: new Date().toISOString(),
        fields: { conversationId, role, flaggedCrisis },
        content: { text },
      });

    const earlier = await records.list('message', { group: conversationId, limit: COMPANION_LIMITS.history });
    const history = earlier
      .reverse()
      .flatMap(({ fields, content }) => (content ? { role: fields.role, content: content.text } : []));
    const title = Array.from(text).slice(0, TITLE_LENGTH).join('');
    await records.addNew('conversation', [
      { id: conversationId, at: new Date().toISOString(), fields: {}, content: { title } },
    ]);
    await keep('user', text, await checkRisk(text));
    onSaved();

    let reply = '';
    const frame = { type: 'user_message', turnId: newId(), conversationId, text, history, language } as const;
    const ending = await requestReply(frame, (delta) => setStreamed((reply += delta)));
    if (reply.trim()) await keep('assistant', reply, false);
    setStreamed('');
    return ending;
  }

  return { streamed, turn: useMutation({ mutationFn: play }) };
}
