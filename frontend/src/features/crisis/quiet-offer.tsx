import { useEffect, useState } from 'react';
import { checkRisk } from '@/lib/risk';
import { CrisisCard } from './crisis-card';

const TYPING_PAUSE_MS = 400;

/** Checks private words on the device, and offers help if they show risk. Nothing is stored or sent. */
export function QuietOffer({ text }: { text: string }) {
  const [showsRisk, setShowsRisk] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => void checkRisk(text).then(setShowsRisk, () => undefined), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return showsRisk ? <CrisisCard quiet /> : null;
}
