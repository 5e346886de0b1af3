import Rabbit from 'lucide-react-native/icons/rabbit';
import Route from 'lucide-react-native/icons/route';
import Turtle from 'lucide-react-native/icons/turtle';
import {useMemo} from 'react';
import {Card} from '../../../components/Card';
import {IconBadge} from '../../../components/Icon';
import {Row} from '../../../components/Row';
import {useOpen} from '../../../hooks/navigation';
import {sentence, spokenRun} from '../../../i18n/phrases';
import {NO_VALUE} from '../../../i18n/quantities';
import {useTexts} from '../../../i18n/texts';
import type {CountedRun} from '../../../models/history';
import {PERIOD_UNITS} from '../../../stats/periods';
import {recordsOf} from '../../../stats/records';
import {HighscoresCard} from './HighscoresCard';

const SINGLE_RUNS = [
  {record: 'longest', glyph: Route},
  {record: 'fastest', glyph: Rabbit},
  {record: 'slowest', glyph: Turtle},
] as const;

export function RecordCards({runs}: {runs: readonly CountedRun[]}) {
  const texts = useTexts();
  const {t, format} = texts;
  const open = useOpen();
  const records = useMemo(() => recordsOf(runs), [runs]);
  return (
    <>
      <Card title={t('records.runs')}>
        {SINGLE_RUNS.map(({record, glyph}) => {
          const run = records[record];
          const row = {
            leading: <IconBadge glyph={glyph} />,
            title: t(`records.${record}`),
          };
          if (!run) {
            return <Row key={record} {...row} value={NO_VALUE} />;
          }
          const figures = [
            format.km(run.distanceM),
            format.pace(run.paceSecPerKm),
          ];
          const [value, valueCaption] =
            record === 'longest' ? figures : figures.reverse();
          return (
            <Row
              key={record}
              {...row}
              caption={format.date(run.day)}
              value={value}
              valueCaption={valueCaption}
              spoken={sentence(format.date(run.day), spokenRun(texts, run))}
              onPress={() => open.run(run)}
            />
          );
        })}
      </Card>
      <HighscoresCard records={records} />
      <Card title={t('records.mostRunsTitle')}>
        {PERIOD_UNITS.map(unit => {
          // There is a run, so there is a period with the most.
          const {range, totals} = records.mostRuns[unit]!;
          return (
            <Row
              key={unit}
              title={t(`records.mostRuns.${unit}`)}
              caption={format.period(range)}
              value={format.runs(totals.runs)}
              onPress={() => open.range(range)}
            />
          );
        })}
      </Card>
    </>
  );
}
