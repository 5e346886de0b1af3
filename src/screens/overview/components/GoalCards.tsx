import {useGoals} from '../../../hooks/goals';
import {useCalendar} from '../../../hooks/runtime';
import {currentGoals} from '../../../stats/goals/currentGoals';
import {DistanceGoalTile, RaceGoalTile} from '../../shared/GoalTiles';

export function GoalCards() {
  const {distance, races} = currentGoals(useGoals(), useCalendar().today);
  return (
    <>
      {distance.map(goal => (
        <DistanceGoalTile key={goal.id} goal={goal} />
      ))}
      {races.map(goal => (
        <RaceGoalTile key={goal.id} goal={goal} />
      ))}
    </>
  );
}
