import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {RoundButton} from '../../../components/Button';
import {useIsLater} from '../../../components/Later';
import {useStack} from '../../../hooks/navigation';
import {useTexts} from '../../../i18n/texts';
import {useGoalDeletion} from './useGoalDeletion';

interface Props {
  goalId: string;
  form: 'DistanceGoal' | 'RaceGoal';
  children: (onPress: () => void) => ReactNode;
}

/** A swipe offers edit and delete. A tap opens the form, which has both too. */
export function SwipeableGoal({goalId, form, children}: Props) {
  const {t} = useTexts();
  const stack = useStack();
  const {ask, question} = useGoalDeletion(goalId);
  const [isOpen, setOpen] = useState(false);
  const edit = () => stack.navigate(form, {goalId});

  const actions = (
    _progress: unknown,
    _drag: unknown,
    {close}: SwipeableMethods,
  ) => (
    <View className="ml-2 w-32 flex-row items-center justify-center gap-3 rounded-card bg-card">
      {isOpen ? (
        <>
          <RoundButton
            label={t('goals.edit')}
            glyph={Pencil}
            onPress={() => {
              close();
              edit();
            }}
          />
          <RoundButton
            label={t('goals.delete')}
            glyph={Trash}
            tone="bad"
            onPress={ask}
          />
        </>
      ) : null}
    </View>
  );

  // A swipe must not end as a tap on the goal.
  const tile = children(() => !isOpen && edit());
  // The swipe takes longer to set up than the tile does to draw.
  if (!useIsLater()) {
    return tile;
  }
  return (
    <>
      <Swipeable
        overshootRight={false}
        renderRightActions={actions}
        onSwipeableOpenStartDrag={() => setOpen(true)}
        onSwipeableClose={() => setOpen(false)}>
        {tile}
      </Swipeable>
      {question}
    </>
  );
}
