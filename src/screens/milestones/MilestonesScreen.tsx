import {useCallback, useMemo} from 'react';
import {Card} from '../../components/Card';
import {IconBadge} from '../../components/Icon';
import {Later} from '../../components/Later';
import {
  MILESTONE_GLYPHS,
  MilestoneRow,
  NextMilestoneRow,
} from '../../components/MilestoneRows';
import {Row} from '../../components/Row';
import {useOpen} from '../../hooks/navigation';
import type {Figures} from '../../hooks/reading';
import {useTexts} from '../../i18n/texts';
import {includesDay} from '../../stats/calendar';
import type {Milestone} from '../../stats/milestones';
import {CardList} from '../shared/CardList';
import {Page} from '../shared/Page';
import {WithFigures} from '../shared/WithFigures';

function Timeline({figures: {milestones, periods}}: {figures: Figures}) {
  const {t, format} = useTexts();
  const open = useOpen();
  const {reached, next, streakWeeks} = milestones;
  const sections = useMemo(
    () =>
      periods.years.map(({range}) => {
        const items = reached.filter(({run}) => includesDay(range, run.day));
        const caption = t('milestones.reached', {
          value: format.number(items.length),
        });
        return {items, heading: () => ({title: format.period(range), caption})};
      }),
    [periods, reached, t, format],
  );
  const renderRow = useCallback(
    (milestone: Milestone) => (
      <MilestoneRow milestone={milestone} onOpen={open.run} />
    ),
    [open],
  );
  return (
    <CardList sections={sections} renderRow={renderRow} firstRows={1}>
      <Card>
        <Row
          leading={<IconBadge glyph={MILESTONE_GLYPHS.weekStreak} />}
          title={t('milestones.streak')}
          caption={t(
            streakWeeks > 0 ? 'milestones.inARow' : 'milestones.noStreak',
          )}
          value={format.weeks(streakWeeks)}
        />
      </Card>
      <Card title={t('milestones.nextUp')}>
        <Later>
          {next.map(step => (
            <NextMilestoneRow key={step.kind} next={step} />
          ))}
        </Later>
      </Card>
    </CardList>
  );
}

export function MilestonesScreen() {
  const {t} = useTexts();
  return (
    <Page title={t('milestones.title')}>
      <WithFigures>{figures => <Timeline figures={figures} />}</WithFigures>
    </Page>
  );
}
