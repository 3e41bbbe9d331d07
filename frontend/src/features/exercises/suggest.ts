import type { ExerciseCategory } from '@remanso/core/content';
import type { Exercise, RecordFields } from '@remanso/core/contracts';
import type { MoodScore } from '@remanso/core/journal';
import { dayNumber } from '@/lib/day-number';

type Mood = 'low' | 'middling' | 'good';
type Time = 'morning' | 'day' | 'evening' | 'night';

/** How long an exercise that was done stands back for others. */
const REST_DAYS = 7;

/** Someone who feels low is offered something that asks little, and is not told to be grateful. */
const FOR_MOOD: Record<Mood, Record<ExerciseCategory, number>> = {
  low: { breathing: 4, selfcare: 4, meditation: 2, gratitude: -4 },
  middling: { breathing: 2, selfcare: 2, meditation: 2, gratitude: 1 },
  good: { breathing: 1, selfcare: 1, meditation: 3, gratitude: 3 },
};

const FOR_TIME: Record<Time, Partial<Record<ExerciseCategory, number>>> = {
  morning: { breathing: 1 },
  day: {},
  evening: { gratitude: 1, meditation: 1 },
  night: { breathing: 1, meditation: 1 },
};

/** Starter exercises written for a time of day: favoured then, and kept back otherwise. */
const OWN_TIMES: Record<string, Time[]> = {
  'gentle-start': ['morning'],
  'reach-out': ['day'],
  'three-good-things': ['evening'],
  'wind-down': ['night'],
  'breath-for-sleep': ['night'],
  // For a moment that only the member can recognise.
  'when-panic-rises': [],
};

interface Circumstances {
  hour: number;
  today: string;
  /** The scores of the last few days, newest first. */
  scores: MoodScore[];
  sessions: Pick<RecordFields<'exerciseSession'>, 'exerciseId' | 'localDate'>[];
}

function timeOf(hour: number): Time {
  if (hour < 5 || hour >= 21) return 'night';
  if (hour < 11) return 'morning';
  return hour < 18 ? 'day' : 'evening';
}

/** The newest entry decides, though one good moment after low ones is not yet a good stretch. */
function moodOf([latest = 3, before = latest]: MoodScore[]): Mood {
  if (latest <= 2) return 'low';
  return latest >= 4 && before > 2 ? 'good' : 'middling';
}

/** The same circumstances give the same answer. Among those that fit about equally, the day picks. */
export function suggestExercise(exercises: Exercise[], { hour, today, scores, sessions }: Circumstances) {
  const [mood, time, day] = [moodOf(scores), timeOf(hour), dayNumber(today)];
  const staleness = new Map<string, number>();
  for (const { exerciseId, localDate } of sessions) {
    const daysLeft = REST_DAYS - (day - dayNumber(localDate));
    staleness.set(exerciseId, Math.max(staleness.get(exerciseId) ?? 0, daysLeft));
  }

  const fitOf = ({ id, category, minutes }: Exercise) => {
    const ownTimes = OWN_TIMES[id];
    const forTime = ownTimes ? (ownTimes.includes(time) ? 2 : -10) : (FOR_TIME[time][category] ?? 0);
    const tooLong = minutes > 5 && mood !== 'good' && !ownTimes ? 2 : 0;
    return FOR_MOOD[mood][category] + forTime - tooLong - (staleness.get(id) ?? 0);
  };
  const bestFit = Math.max(...exercises.map(fitOf));
  const good = exercises.filter((exercise) => fitOf(exercise) >= bestFit - 1);
  return good[day % good.length];
}
