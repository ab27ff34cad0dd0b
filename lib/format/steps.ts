import type { Step } from '../domain/journey/step';
import { t } from '../i18n';

/** One turn, and all the way to the next. */
export interface Instruction extends Pick<Step, 'turn' | 'distanceM'> {
  /** "Turn left onto Howe Street". */
  text: string;
  /** What the way is called further on, and whether it has steps. Empty if there is nothing to add. */
  detail: string;
}

function wayOf({ street, path }: Step): string | undefined {
  return street ?? (path && t('directions.path'));
}

function textOf(step: Step, before: Step | undefined): string {
  const { turn, heading = 'north' } = step;
  const move = turn === 'start' ? t(`directions.head.${heading}`) : t(`directions.turn.${turn}`);
  const way = wayOf(step);
  if (!way) return move;
  return t(`directions.${!before ? 'along' : wayOf(before) === way ? 'staying' : 'onto'}`, { move, way });
}

/** A street may change its name at every corner, and going straight on needs no line of its own. */
export function instructionsOf(steps: readonly Step[]): Instruction[] {
  const starts = [...steps.keys()].filter((at) => at === 0 || steps[at].turn !== 'straight');
  return starts.map((start, index) => {
    const run = steps.slice(start, starts[index + 1]);
    const further = run.slice(1).flatMap((step) => wayOf(step) ?? []);
    const details = [
      further.length > 0 && t('directions.further', { ways: further.join(', ') }),
      run.some(({ stairs }) => stairs) && t('directions.stairs'),
    ];
    return {
      turn: run[0].turn,
      text: textOf(run[0], steps[start - 1]),
      detail: details.filter(Boolean).join(' · '),
      distanceM: run.reduce((sum, { distanceM }) => sum + distanceM, 0),
    };
  });
}
