// The conditions that tickets of every format share, and how the traveller is told of them.

export const FOR_A_DAY = { maxTransfers: Infinity, limit: null, sameDay: true };
export const ALL_DAY = 'Any number of rides that day, where it is accepted.';

export function comingBack(minDays: number, maxDays: number): string {
  if (maxDays === 0) return 'Come back the same day.';
  if (minDays > 0) return `Come back from ${minDays} to ${maxDays} days later.`;
  return maxDays === 1 ? 'Come back by the next day.' : `Come back within ${maxDays} days.`;
}
