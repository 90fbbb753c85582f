import { formatDuration, sumDailyDurations } from '../../../src/lib/practice/history';

test('sessions are summed by local calendar day, across the end of a month', () => {
  const sessions = [
    [new Date(2026, 3, 28, 12), 1],
    [new Date(2026, 3, 30, 0, 1), 60],
    [new Date(2026, 3, 30, 23, 59), 30],
    [new Date(2026, 4, 1, 0, 1), 5],
  ].map(([date, durationSec]) => ({ startedAt: date.toISOString(), durationSec }));

  const days = sumDailyDurations(sessions, new Date(2026, 4, 1, 9), 3);

  expect(days.map(({ durationSec }) => durationSec)).toEqual([0, 90, 5]);
});

test.each([
  [0, '0 s'],
  [59, '59 s'],
  [60, '1 min'],
  [125, '2 min 5 s'],
  [3600, '1 h'],
  [5430, '1 h 30 min'],
])('%i seconds read "%s"', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
