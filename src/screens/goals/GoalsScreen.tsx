import Flag from 'lucide-react-native/icons/flag';
import Target from 'lucide-react-native/icons/target';
import {Backdrop} from '../../components/Backdrop';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Later} from '../../components/Later';
import {Message} from '../../components/Notice';
import {useGoals} from '../../hooks/goals';
import {useStack} from '../../hooks/navigation';
import {useFigures} from '../../hooks/reading';
import {useCalendar} from '../../hooks/runtime';
import {useStorageState} from '../../hooks/saved';
import {useTexts} from '../../i18n/texts';
import {currentGoals, pastGoals} from '../../stats/goals/currentGoals';
import {Cards} from '../shared/Cards';
import {DistanceGoalTile, RaceGoalTile} from '../shared/GoalTiles';
import {AutoGoalsCard} from './components/AutoGoalsCard';
import {SwipeableGoal} from './components/SwipeableGoal';

export function GoalsScreen() {
  const {t} = useTexts();
  const stack = useStack();
  const goals = useGoals();
  const figures = useFigures();
  const {today} = useCalendar();
  const {loaded} = useStorageState();

  const tiles = [currentGoals(goals, today), pastGoals(goals, today)].flatMap(
    ({distance, races}) => [
      ...distance.map(goal => (
        <SwipeableGoal key={goal.id} goalId={goal.id} form="DistanceGoal">
          {onPress => <DistanceGoalTile goal={goal} onPress={onPress} />}
        </SwipeableGoal>
      )),
      ...races.map(goal => (
        <SwipeableGoal key={goal.id} goalId={goal.id} form="RaceGoal">
          {onPress => <RaceGoalTile goal={goal} onPress={onPress} />}
        </SwipeableGoal>
      )),
    ],
  );
  const addButtons = (
    <>
      <Button
        label={t('goals.addDistance')}
        glyph={Target}
        onPress={() => stack.navigate('DistanceGoal', {})}
      />
      <Button
        kind="plain"
        label={t('goals.addRace')}
        glyph={Flag}
        onPress={() => stack.navigate('RaceGoal', {})}
      />
    </>
  );

  return (
    <Backdrop title={t('common.tabs.Goals')}>
      <Cards>
        {tiles}
        {tiles.length > 0 ? (
          <Card>{addButtons}</Card>
        ) : loaded ? (
          <Message
            glyph={Target}
            title={t('goals.empty')}
            text={t('goals.emptyText')}>
            {addButtons}
          </Message>
        ) : null}
        <Later>
          {figures ? (
            <AutoGoalsCard
              runs={figures.history.runs}
              dismissed={goals.dismissed}
            />
          ) : null}
        </Later>
      </Cards>
    </Backdrop>
  );
}
