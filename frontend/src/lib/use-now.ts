import { useEffect, useState } from 'react';
import { services } from './services';

/** The time, kept fresh to the minute, for screens that stay open past midnight or across days. */
export function useNow() {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const tick = () => setNow(new Date());
    const timer = setInterval(tick, 60_000);
    const stopWaking = services().onWake(tick);
    return () => {
      clearInterval(timer);
      stopWaking();
    };
  }, []);
  return now;
}
