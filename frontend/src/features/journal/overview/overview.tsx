import { spanOfYear } from '@remanso/core/journal/calendar';
import { talliesByDay } from '@remanso/core/journal/statistics';
import { memo, useState } from 'react';
import { Card } from '@/components/card';
import { Loaded } from '@/components/states';
import { useRecordQuery } from '@/lib/records/use-records';
import { headsIn, recentDays } from '../days';
import { useToday } from '../use-days';
import { MoodChart } from './mood-chart';
import { PatternsCard } from './patterns-card';
import { Stepper } from './stepper';
import { WeekdaysCard } from './weekdays-card';
import { YearOfDays } from './year-of-days';

export const PERIODS = [7, 30, 90, 'year'] as const;
export type Period = (typeof PERIODS)[number];

function RecentDays({ count }: { count: number }) {
  const today = useToday();
  const recent = useRecordQuery('entry', ['recent', today, count], (records) =>
    recentDays(records, today, count),
  );
  return (
    <Loaded query={recent}>
      {({ days, entries }) => (
        <>
          <MoodChart days={days} tallies={talliesByDay(entries)} />
          <PatternsCard entries={entries} />
          {count > 7 && <WeekdaysCard entries={entries} />}
        </>
      )}
    </Loaded>
  );
}

function WholeYear() {
  const thisYear = Number(useToday().slice(0, 4));
  const [year, setYear] = useState(thisYear);
  const entries = useRecordQuery('entry', ['year', year], async (records) =>
    (await headsIn(records, spanOfYear(year))).map((head) => head.fields),
  );
  return (
    <>
      <Card className="gap-3">
        <Stepper
          unit="year"
          shown={String(year)}
          isLast={year >= thisYear}
          onStep={(step) => setYear(year + step)}
        />
        <Loaded query={entries}>{(found) => <YearOfDays year={year} tallies={talliesByDay(found)} />}</Loaded>
      </Card>
      {entries.data && <PatternsCard entries={entries.data} />}
      {entries.data && <WeekdaysCard entries={entries.data} />}
    </>
  );
}

/** Kept from redrawing each time the list under it grows. */
export const Overview = memo(function Overview({ period }: { period: Period }) {
  return period === 'year' ? <WholeYear /> : <RecentDays count={period} />;
});
