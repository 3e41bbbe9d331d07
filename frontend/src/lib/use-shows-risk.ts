import { useEffect, useState } from 'react';
import { checkRisk, prepareRiskCheck } from './risk';
import { useSettled } from './use-settled';

/** Checks text at each pause in typing. The last answer stands until the next, so that a card holds still. */
export function useShowsRisk(text: string, pauseMs: number) {
  const settled = useSettled(text, pauseMs);
  const [showsRisk, setShowsRisk] = useState(false);
  useEffect(() => void prepareRiskCheck(), []);
  useEffect(() => void checkRisk(settled).then(setShowsRisk, () => undefined), [settled]);
  return showsRisk;
}
