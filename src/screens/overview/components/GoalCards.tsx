import {useGoals} from '../../../hooks/goals';
import {useStack} from '../../../hooks/navigation';
import {useCalendar} from '../../../hooks/runtime';
import {currentGoals} from '../../../stats/goals/currentGoals';
import {DistanceGoalTile, RaceGoalTile} from '../../shared/GoalTiles';

export function GoalCards() {
  const stack = useStack();
  const {distance, races} = currentGoals(useGoals(), useCalendar().today);
  return (
    <>
      {distance.map(goal => (
        <DistanceGoalTile
          key={goal.id}
          goal={goal}
          onPress={() => stack.navigate('DistanceGoal', {goalId: goal.id})}
        />
      ))}
      {races.map(goal => (
        <RaceGoalTile
          key={goal.id}
          goal={goal}
          onPress={() => stack.navigate('RaceGoal', {goalId: goal.id})}
        />
      ))}
    </>
  );
}
