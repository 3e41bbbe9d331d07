import { countCharacters } from '@remanso/core/text';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useRecordQuery } from '@/lib/records/use-records';
import { currentMember } from '@/store/session';
import { PLAN_LIMITS, type PlanLine } from './plan';
import { lineWriter, readPlan, saveLine, type Wording } from './plan-store';

const TYPING_PAUSE_MS = 400;

export const usePlan = () => useRecordQuery('safetyPlan', [], readPlan);

export const useAddLine = () =>
  useMutation({ mutationFn: (line: PlanLine) => saveLine(currentMember().records, line) });

export const useRemoveLine = () =>
  useMutation({ mutationFn: (line: PlanLine) => currentMember().records.remove([line.id]) });

/**
 * A line being typed. It is saved at each pause, and once more when its editor goes away.
 * If that last save fails, `onUnsaved` gets the words.
 */
export function useLineDraft(line: PlanLine, onUnsaved: (wording: Wording) => void) {
  const [write] = useState(() => lineWriter(currentMember().records, line));
  const [wording, setWording] = useState<Wording>(line);
  const saving = useMutation({ mutationFn: write, scope: { id: line.id } });
  const isTooLong = (part: keyof Wording) => countCharacters(wording[part]) > PLAN_LIMITS[part];
  const fits = !isTooLong('text') && !isTooLong('phone');

  const save = useEffectEvent((isLast: boolean) => {
    // When the sheet closes, a line that is too long is kept rather than lost.
    if ((fits || isLast) && wording !== line)
      saving.mutateAsync(wording).catch(() => isLast && onUnsaved(wording));
  });
  useEffect(() => {
    const timer = setTimeout(() => save(false), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [wording]);
  useEffect(() => () => save(true), []);

  return {
    wording,
    setWording,
    saving,
    fits,
    isTooLong,
    isSaved: saving.isSuccess && saving.variables === wording,
  };
}
