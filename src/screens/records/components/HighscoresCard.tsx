import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Sun from 'lucide-react-native/icons/sun';
import {Card} from '../../../components/Card';
import {Columns} from '../../../components/Columns';
import {Highlight} from '../../../components/Highlight';
import {MILESTONE_GLYPHS} from '../../../components/MilestoneRows';
import {Note} from '../../../components/Notice';
import {useBody} from '../../../hooks/details';
import {useOpen, useStack} from '../../../hooks/navigation';
import {useCalendar} from '../../../hooks/runtime';
import {useTexts} from '../../../i18n/texts';
import {localDayOf} from '../../../stats/calendar';
import type {Records} from '../../../stats/records';

const PEAKS = [
  {unit: 'day', glyph: Sun, tone: 'warning'},
  {unit: 'week', glyph: MILESTONE_GLYPHS.weekKm, tone: 'good'},
  {unit: 'month', glyph: MILESTONE_GLYPHS.monthKm, tone: 'accent'},
  {unit: 'year', glyph: MILESTONE_GLYPHS.yearKm, tone: 'bad'},
] as const;
const EXTREMES = [
  {extreme: 'lowest', glyph: ArrowDownToLine},
  {extreme: 'highest', glyph: ArrowUpToLine},
] as const;

export function HighscoresCard({records}: {records: Records}) {
  const {t, format, spoken} = useTexts();
  const open = useOpen();
  const stack = useStack();
  const {zone} = useCalendar();
  const body = [useBody('weight'), useBody('bodyFat')];
  return (
    <Card title={t('records.highscores')}>
      <Columns perRow={2}>
        {PEAKS.map(({unit, ...look}) => {
          const peak = records.mostDistance[unit];
          return (
            peak && (
              <Highlight
                key={unit}
                {...look}
                title={t(`records.mostDistance.${unit}`)}
                value={format.km(peak.totals.distanceM)}
                spoken={spoken.km(peak.totals.distanceM)}
                captions={[format.period(peak.range)]}
                onPress={() => open.range(peak.range)}
              />
            )
          );
        })}
        {body.flatMap(({value: figures}) =>
          (figures ? EXTREMES : []).map(({extreme, glyph}) => {
            const {kind, value, t: instant} = figures![extreme];
            return (
              <Highlight
                key={kind + extreme}
                glyph={glyph}
                title={t(`records.${extreme}.${kind}`)}
                value={format.body(kind, value)}
                spoken={spoken.body(kind, value)}
                captions={[format.date(localDayOf(instant, zone))]}
                onPress={() => stack.navigate('Body')}
              />
            );
          }),
        )}
      </Columns>
      {body.some(({failed}) => failed) ? (
        <Note warning text={t('body.failed')} />
      ) : null}
    </Card>
  );
}
