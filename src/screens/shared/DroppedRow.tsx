import {RunRow} from '../../components/RunRow';
import {useCalendar} from '../../hooks/runtime';
import {sourceName} from '../../i18n/phrases';
import {useTexts} from '../../i18n/texts';
import type {CountedRun} from '../../models/history';
import {cleanWorkout} from '../../stats/counting/cleanWorkout';
import type {Copy} from '../../stats/counting/explainCount';

/** A workout that does not count, and why. */
export function DroppedRow({
  workout,
  reason,
  kept,
  onOpen,
}: Copy & {onOpen?: (run: CountedRun) => void}) {
  const texts = useTexts();
  return (
    <RunRow
      run={cleanWorkout(workout, useCalendar().zone)}
      note={texts.t(`count.reasons.${reason}`, {
        source: sourceName(texts, kept),
      })}
      onOpen={onOpen}
    />
  );
}
