import Globe from 'lucide-react-native/icons/globe';
import Route from 'lucide-react-native/icons/route';
import Timer from 'lucide-react-native/icons/timer';
import X from 'lucide-react-native/icons/x';
import {memo} from 'react';
import {View} from 'react-native';
import {RoundButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconBadge} from '../../../components/Icon';
import {Note} from '../../../components/Notice';
import {Bar} from '../../../components/Progress';
import {Row} from '../../../components/Row';
import {useBests} from '../../../hooks/bests';
import {useGoalChanges} from '../../../hooks/goals';
import {autoGoalTexts} from '../../../i18n/goalPhrases';
import {aloud} from '../../../i18n/phrases';
import {useTexts} from '../../../i18n/texts';
import type {CountedRun} from '../../../models/history';
import {autoGoalsOf} from '../../../stats/goals/autoGoals';
import {RetryButton} from '../../shared/Notices';

const GLYPHS = {totalKm: Globe, longestRun: Route, fastestTime: Timer};

interface Props {
  runs: readonly CountedRun[];
  dismissed: readonly string[];
}

export const AutoGoalsCard = memo(function AutoGoals({runs, dismissed}: Props) {
  const texts = useTexts();
  const {t} = texts;
  const {dismiss} = useGoalChanges();
  const {bests, status} = useBests(runs);
  // A time to beat that comes from a provisional best may be beaten already.
  const goals = autoGoalsOf(
    runs,
    status === 'complete' ? bests : [],
    dismissed,
  );
  return goals.length === 0 ? null : (
    <Card title={t('goals.auto.title')}>
      {goals.map(goal => {
        const {title, caption} = autoGoalTexts(texts, goal);
        return (
          <View key={goal.key} className="flex-row items-center gap-2">
            <View className="flex-1">
              <Row
                leading={<IconBadge glyph={GLYPHS[goal.kind]} />}
                title={title}
                caption={caption}
                spoken={autoGoalTexts(aloud(texts), goal).caption}>
                {/* A time to beat is always 99% done, which says nothing. */}
                {goal.kind === 'fastestTime' ? null : (
                  <Bar progress={goal.progress} />
                )}
              </Row>
            </View>
            <RoundButton
              label={t('goals.auto.dismiss', {goal: title})}
              glyph={X}
              onPress={() => dismiss(goal.key)}
            />
          </View>
        );
      })}
      {status === 'incomplete' ? (
        <>
          <Note warning text={t('goals.auto.incomplete')} />
          <RetryButton />
        </>
      ) : null}
    </Card>
  );
});
