import {Backdrop} from '../../components/Backdrop';
import {CARD} from '../../components/Card';
import {Later} from '../../components/Later';
import {useTexts} from '../../i18n/texts';
import {Cards} from '../shared/Cards';
import {WithFigures} from '../shared/WithFigures';
import {CountCard} from './components/CountCard';
import {GoalCards} from './components/GoalCards';
import {LastRunCard} from './components/LastRunCard';
import {MonthlyCard} from './components/MonthlyCard';
import {NextMilestoneCard} from './components/NextMilestoneCard';
import {PeriodTile} from './components/PeriodTile';
import {RecentCard, YearsCard} from './components/RangeCards';
import {WeekCard} from './components/WeekCard';
import {WeightCard} from './components/WeightCard';

export function OverviewScreen() {
  const {t} = useTexts();
  const personal = (
    <>
      <GoalCards />
      <WeightCard />
    </>
  );
  return (
    <Backdrop title={t('common.tabs.Overview')}>
      <WithFigures besides={personal}>
        {figures => (
          <Cards>
            <WeekCard figures={figures} />
            <PeriodTile
              period={figures.periods.month}
              figures={figures}
              className={CARD}
            />
            <Later>
              <PeriodTile
                period={figures.periods.year}
                figures={figures}
                className={CARD}
              />
              <LastRunCard figures={figures} />
              <NextMilestoneCard figures={figures} />
              {personal}
              <RecentCard figures={figures} />
              <MonthlyCard figures={figures} />
              <YearsCard figures={figures} />
              <CountCard figures={figures} />
            </Later>
          </Cards>
        )}
      </WithFigures>
    </Backdrop>
  );
}
