import Share from 'lucide-react-native/icons/share';
import {useDeferredValue, useMemo, useState} from 'react';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chips} from '../../components/Chips';
import {Later} from '../../components/Later';
import {Caption} from '../../components/Text';
import {Tile} from '../../components/Tile';
import {TotalsBlock} from '../../components/TotalsBlock';
import {useStack, type ScreenProps} from '../../hooks/navigation';
import type {Figures} from '../../hooks/reading';
import {spokenTotals} from '../../i18n/phrases';
import {useTexts} from '../../i18n/texts';
import type {DayRange} from '../../models/time';
import {periodOf} from '../../stats/calendar';
import {PERIOD_UNITS} from '../../stats/periods';
import {unitOfRange} from '../../stats/timeView';
import {runsIn, totalsOf} from '../../stats/totals';
import {LifetimeRow} from '../shared/LifetimeRow';
import {Page} from '../shared/Page';
import {RunList} from '../shared/RunList';
import {WithFigures} from '../shared/WithFigures';
import {RangeChart} from './components/RangeChart';
import {YearComparison} from './components/YearComparison';

const VIEWS = [...PERIOD_UNITS, 'compare'] as const;
const NO_LIST = {runs: []};

function Charts({figures, opened}: {figures: Figures; opened: DayRange}) {
  const texts = useTexts();
  const {t} = texts;
  const stack = useStack();
  const {history, now} = figures;
  const [range, setRange] = useState(opened);
  const [comparing, setComparing] = useState(false);
  const runs = useMemo(() => runsIn(history.runs, range), [history, range]);
  const unit = unitOfRange(range);
  const totals = totalsOf(runs);
  // The list starts below the fold, and must not slow a pinch.
  const listed = useDeferredValue(
    useMemo(
      () => (comparing ? NO_LIST : {runs, within: range}),
      [comparing, runs, range],
    ),
  );

  function chooseView(view: (typeof VIEWS)[number]) {
    setComparing(view === 'compare');
    if (view !== 'compare') {
      setRange(periodOf(view, Math.min(range.last, now.today)));
    }
  }

  return (
    <RunList {...listed} firstRows={1}>
      <Card>
        <Chips
          label={t('charts.view')}
          options={VIEWS}
          chosen={comparing ? 'compare' : unit}
          nameOf={view => t(`charts.views.${view}`)}
          onChoose={chooseView}
        />
        {comparing ? (
          <YearComparison figures={figures} />
        ) : (
          <RangeChart figures={figures} range={range} onRange={setRange} />
        )}
      </Card>
      <Later>
        {comparing ? null : (
          <Card>
            <Tile
              label={t('charts.totals')}
              value={spokenTotals(texts, totals)}>
              <TotalsBlock totals={totals} />
            </Tile>
            {runs.length === 0 ? (
              <Caption>{t('charts.noRuns')}</Caption>
            ) : unit === 'week' || unit === 'month' ? (
              <Button
                kind="plain"
                glyph={Share}
                label={t('share.period')}
                onPress={() => stack.navigate('Share', {range})}
              />
            ) : null}
          </Card>
        )}
        <Card>
          <LifetimeRow
            figures={figures}
            onOpen={days => {
              setComparing(false);
              setRange(days);
            }}
          />
        </Card>
      </Later>
    </RunList>
  );
}

export function ChartsScreen({route}: ScreenProps<'Charts'>) {
  const {t} = useTexts();
  return (
    <Page title={t('charts.title')}>
      <WithFigures>
        {figures => <Charts figures={figures} opened={route.params.range} />}
      </WithFigures>
    </Page>
  );
}
