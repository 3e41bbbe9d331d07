import type { Tally } from '@remanso/core/journal/statistics';
import { router } from 'expo-router';
import { useRef } from 'react';
import { Touchable } from '@/components/touchable';
import { formatLocal } from '@/lib/dates';
import { useLanguage } from '@/store/settings';
import { useTallyWords } from './use-tally-words';

/** A day that has entries, and where it is drawn. */
interface DrawnDay {
  day: string;
  tally: Tally;
  x: number;
  /** Left out, the day answers along the drawing's whole height. */
  y?: number;
}

/**
 * Lies over a drawing whose days are smaller than a thumb. A tap opens the nearest day, and a keyboard the last.
 * Its name is the drawing in words.
 */
export function DayTarget({ title, days }: { title: string; days: DrawnDay[] }) {
  const language = useLanguage();
  const words = useTallyWords();
  const touch = useRef<{ locationX?: number; locationY?: number }>({});

  const openNearest = () => {
    const { locationX, locationY = 0 } = touch.current;
    touch.current = {};
    const distance = ({ x, y = locationY }: DrawnDay) =>
      locationX === undefined ? 0 : Math.hypot(x - locationX, y - locationY);
    const nearest = days.reduce((best, other) => (distance(other) <= distance(best) ? other : best));
    router.push({ pathname: '/journal-day', params: { date: nearest.day } });
  };

  if (days.length === 0) return null;
  const facts = days.map(({ day, tally }) => words.sentence(formatLocal(language, 'day', day), tally));
  return (
    <Touchable
      aria-label={[title, ...facts].join(' ')}
      // In a browser, a quick tap's press events carry no position. This one always does.
      onStartShouldSetResponderCapture={({ nativeEvent: { locationX, locationY } }) => {
        touch.current = { locationX, locationY };
        return false;
      }}
      onPress={openNearest}
      className="absolute inset-0 rounded-lg active:bg-bubble/10"
    />
  );
}
