import {memo} from 'react';
import {Card} from '../../../components/Card';
import {Note} from '../../../components/Notice';
import {RunFigures} from '../../../components/RunFigures';
import {Tile} from '../../../components/Tile';
import {TileTitle} from '../../../components/TileTitle';
import {inline, sentence, spokenRun} from '../../../i18n/phrases';
import {useTexts} from '../../../i18n/texts';
import type {CountedRun} from '../../../models/history';

export const SummaryCard = memo(function Summary({run}: {run: CountedRun}) {
  const texts = useTexts();
  const {t, format, spoken} = texts;
  const date = format.date(run.day, 'weekdayDate');
  const time = inline(
    format.time(run.wallStart),
    run.indoor && t('common.indoor'),
  );
  return (
    <Card>
      <Tile
        label={date}
        value={sentence(
          time,
          spokenRun(texts, run),
          spoken.kcal(run.energyKcal),
        )}
        className="gap-3">
        <TileTitle title={date} caption={time} opens={false} />
        <RunFigures run={run} />
      </Tile>
      {run.overlaps ? <Note text={t('common.overlaps')} /> : null}
      {run.paceSecPerKm === null ? <Note text={t('count.noPace')} /> : null}
    </Card>
  );
});
