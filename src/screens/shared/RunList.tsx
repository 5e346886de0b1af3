import {useCallback, useMemo, type PropsWithChildren} from 'react';
import {RunRow} from '../../components/RunRow';
import {useOpen} from '../../hooks/navigation';
import {inline} from '../../i18n/phrases';
import {useTexts} from '../../i18n/texts';
import type {CountedRun} from '../../models/history';
import type {DayRange} from '../../models/time';
import {overlapOf} from '../../stats/calendar';
import {groupByPeriod, totalsOf} from '../../stats/totals';
import {CardList, type Section} from './CardList';

/** Runs by month, newest first, below the cards given as children. */
export function RunList({
  runs,
  within,
  ...rest
}: PropsWithChildren<{
  runs: readonly CountedRun[];
  /** The days that the runs were chosen from; a month that they cut is titled by its dates. */
  within?: DayRange;
  firstRows?: number;
}>) {
  const {format} = useTexts();
  const open = useOpen();
  const sections = useMemo(
    () =>
      groupByPeriod(runs, 'month').map((month): Section<CountedRun> => ({
        items: month.runs,
        heading: () => ({
          title: format.period(
            within ? overlapOf(month.range, within) : month.range,
          ),
          caption: inline(
            format.runs(month.runs.length),
            format.km(totalsOf(month.runs).distanceM),
          ),
        }),
      })),
    [runs, within, format],
  );
  const renderRow = useCallback(
    (run: CountedRun) => <RunRow run={run} onOpen={open.run} />,
    [open],
  );
  return <CardList sections={sections} renderRow={renderRow} {...rest} />;
}
