import { createRange } from '../collections';

/**
 * Sums the practice time of each local calendar day.
 * @param {{ startedAt: string, durationSec: number }[]} sessions
 * @param {Date} today
 * @param {number} dayCount Positive integer.
 * @returns {{ date: Date, durationSec: number }[]} Oldest first, ending with `today`.
 */
export function sumDailyDurations(sessions, today, dayCount) {
  const getDayStart = (dayOffset) =>
    new Date(today.getFullYear(), today.getMonth(), today.getDate() + dayOffset);
  const days = createRange(1 - dayCount, 0).map((dayOffset) => ({
    date: getDayStart(dayOffset),
    durationSec: 0,
  }));
  const daysByName = new Map(days.map((day) => [day.date.toDateString(), day]));
  const firstTimeMs = days[0].date.getTime();
  for (const { startedAt, durationSec } of sessions) {
    const timeMs = Date.parse(startedAt);
    const day = timeMs >= firstTimeMs && daysByName.get(new Date(timeMs).toDateString());
    if (day) day.durationSec += durationSec;
  }
  return days;
}

/**
 * Formats a duration with its two largest units.
 * @param {number} durationSec Non-negative integer.
 * @returns {string} For example "45 s", "2 min 5 s" or "1 h 30 min".
 */
export function formatDuration(durationSec) {
  const minuteCount = Math.floor(durationSec / 60);
  if (minuteCount === 0) return `${durationSec} s`;
  const parts =
    minuteCount < 60
      ? [`${minuteCount} min`, `${durationSec % 60} s`]
      : [`${Math.floor(minuteCount / 60)} h`, `${minuteCount % 60} min`];
  return parts.filter((part) => !part.startsWith('0')).join(' ');
}

/**
 * Formats the share of correct answers.
 * @param {{ correctCount: number, answerCount: number }} counts `answerCount` is positive.
 * @returns {string} For example "75%".
 */
export function formatAccuracy({ correctCount, answerCount }) {
  return `${Math.round((100 * correctCount) / answerCount)}%`;
}
