import type { Exercise } from '@remanso/core/contracts';
import type { Translatable } from '@remanso/core/languages';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { localDateOf } from '@/lib/dates';
import { newId } from '@/lib/ids';
import { currentMember } from '@/store/session';

declare module '@/lib/records/record-types' {
  interface RecordContents {
    /** The title is kept, so that history stays readable after an admin removes the exercise. */
    exerciseSession: { title: Translatable };
  }
}

/** Records one practice. Calling it again, as after a failure, writes the same session and no second one. */
export function useRecordSession({ id: exerciseId, title }: Exercise) {
  const [id] = useState(newId);
  return useMutation({
    mutationFn(durationSec: number) {
      const now = new Date();
      return currentMember().records.save('exerciseSession', {
        id,
        at: now.toISOString(),
        fields: { exerciseId, durationSec, localDate: localDateOf(now) },
        content: { title },
      });
    },
  });
}
