import SearchX from 'lucide-react-native/icons/search-x';
import Share from 'lucide-react-native/icons/share';
import {memo, useMemo} from 'react';
import {RoundButton} from '../../components/Button';
import {Card} from '../../components/Card';
import {Later} from '../../components/Later';
import {MilestoneRow} from '../../components/MilestoneRows';
import {Message} from '../../components/Notice';
import {useStack, type ScreenProps} from '../../hooks/navigation';
import {useFigures} from '../../hooks/reading';
import {useTexts} from '../../i18n/texts';
import type {CountedRun} from '../../models/history';
import {findRun} from '../../stats/counting/countRuns';
import {Cards} from '../shared/Cards';
import {Page} from '../shared/Page';
import {SharedSinceCaption} from '../shared/SharedSinceCaption';
import {CountingCard} from './components/CountingCard';
import {DetailsCard} from './components/DetailsCard';
import {HeartCards} from './components/HeartCards';
import {RouteCards} from './components/RouteCards';
import {SummaryCard} from './components/SummaryCard';

const Recording = memo(function RecordingCards({run}: {run: CountedRun}) {
  return (
    <>
      <RouteCards run={run} />
      <Later>
        <HeartCards run={run} />
        <DetailsCard run={run} />
      </Later>
    </>
  );
});

export function RunScreen({route: {params}}: ScreenProps<'Run'>) {
  const {t} = useTexts();
  const stack = useStack();
  // This screen is opened from figures, and the last ones are never dropped.
  const {history, milestones} = useFigures()!;
  const run = useMemo(() => findRun(history, params.runId), [history, params]);
  if (!run) {
    return (
      <Page title={t('run.title')}>
        <Cards>
          <Message glyph={SearchX} title={t('run.gone')} />
        </Cards>
      </Page>
    );
  }

  const isLeftOut = history.leftOut.includes(run);
  const reached = milestones.reached.filter(milestone => milestone.run === run);
  return (
    <Page
      title={t(isLeftOut ? 'run.leftOutTitle' : 'run.title')}
      action={
        <RoundButton
          label={t('common.share')}
          glyph={Share}
          onPress={() => stack.navigate('Share', {runId: run.id})}
        />
      }>
      <Cards>
        <SummaryCard run={run} />
        <Later>
          {reached.length > 0 ? (
            <Card title={t('milestones.title')}>
              <SharedSinceCaption />
              {reached.map(milestone => (
                <MilestoneRow
                  key={milestone.kind + milestone.value}
                  milestone={milestone}
                />
              ))}
            </Card>
          ) : null}
          <Recording run={run} />
          <CountingCard run={run} isLeftOut={isLeftOut} />
        </Later>
      </Cards>
    </Page>
  );
}
