import {useMemo} from 'react';
import {Card} from '../../../components/Card';
import {Chart} from '../../../components/charts/Chart';
import {periodChart} from '../../../components/charts/periodChart';
import {useOpen} from '../../../hooks/navigation';
import type {Figures} from '../../../hooks/reading';
import {useTexts} from '../../../i18n/texts';
import {periodOf} from '../../../stats/calendar';
import {usePalette} from '../../../themes/palette';

export function MonthlyCard({figures: {history, periods}}: {figures: Figures}) {
  const texts = useTexts();
  const palette = usePalette();
  const open = useOpen();
  const {runs} = history;
  const model = useMemo(() => {
    const range = {
      first: periodOf('month', runs[0]!.day).first,
      last: periods.month.range.last,
    };
    return periodChart(
      {
        runs,
        range,
        unit: 'month',
        metric: 'distance',
        asLine: true,
        onOpen: open.range,
      },
      texts,
      palette,
    );
  }, [runs, periods, open, texts, palette]);
  // One month makes no line.
  return model.stops.length < 2 ? null : (
    <Card title={model.label}>
      <Chart model={model} height={150} />
    </Card>
  );
}
