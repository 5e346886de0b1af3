import {CARD} from '../../../components/Card';
import {RunFigures} from '../../../components/RunFigures';
import {Tile} from '../../../components/Tile';
import {TileTitle} from '../../../components/TileTitle';
import {useOpen} from '../../../hooks/navigation';
import type {Figures} from '../../../hooks/reading';
import {sentence, spokenRun} from '../../../i18n/phrases';
import {useTexts} from '../../../i18n/texts';
import {includesDay} from '../../../stats/calendar';

export function LastRunCard({figures: {history, periods}}: {figures: Figures}) {
  const texts = useTexts();
  const {t, format, spoken} = texts;
  const open = useOpen();
  const run = history.runs[history.runs.length - 1]!;
  const when = format.dateTime(
    run.wallStart,
    includesDay(periods.year.range, run.day) ? 'weekdayDayMonth' : 'date',
  );
  return (
    <Tile
      label={t('overview.lastRun')}
      value={sentence(when, spokenRun(texts, run), spoken.kcal(run.energyKcal))}
      onPress={() => open.run(run)}
      className={CARD}>
      <TileTitle title={t('overview.lastRun')} caption={when} />
      <RunFigures run={run} />
    </Tile>
  );
}
