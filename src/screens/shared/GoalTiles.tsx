import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import Target from 'lucide-react-native/icons/target';
import {View} from 'react-native';
import {Icon, type Glyph} from '../../components/Icon';
import {Ring} from '../../components/Progress';
import {Caption, Text, type Tone} from '../../components/Text';
import {Tile} from '../../components/Tile';
import {useAccess, useFigures} from '../../hooks/reading';
import {useCalendar} from '../../hooks/runtime';
import {
  goalProgressText,
  goalStatusText,
  goalTitle,
  raceDistanceName,
} from '../../i18n/goalPhrases';
import {aloud, inline, sentence} from '../../i18n/phrases';
import {useTexts, type Texts} from '../../i18n/texts';
import type {DistanceGoal, RaceGoal} from '../../models/stored';
import {dayOfIso} from '../../stats/calendar';
import {
  distancePlan,
  goalRange,
  type PlanStatus,
} from '../../stats/goals/distancePlan';
import {raceStatus} from '../../stats/goals/raceStatus';
import {isFullyShared} from '../../stats/sharedDays';
import {useStacked} from '../../themes/layout';

const TONES: Record<PlanStatus, Tone> = {
  upcoming: 'text',
  ahead: 'good',
  behind: 'warning',
  achieved: 'good',
  missed: 'muted',
};

interface Props {
  title: string;
  glyph: Glyph;
  progress: number;
  tone: Tone;
  /** The status, then the captions. */
  linesIn: (texts: Texts) => string[];
  onPress: () => void;
}

function GoalTile({title, glyph, progress, tone, linesIn, onPress}: Props) {
  const texts = useTexts();
  const [status, ...captions] = linesIn(texts);
  return (
    <Tile
      label={title}
      value={sentence(...linesIn(aloud(texts)))}
      onPress={onPress}
      className={`gap-3 rounded-card bg-card p-4 ${useStacked() ? '' : 'flex-row items-center'}`}>
      <Ring progress={progress}>
        <Icon glyph={glyph} size={18} />
      </Ring>
      <View className="shrink gap-0.5">
        <Text size="heading">{title}</Text>
        <Text strong tone={tone}>
          {status}
        </Text>
        {captions.map((caption, index) => (
          <Caption key={index}>{caption}</Caption>
        ))}
      </View>
    </Tile>
  );
}

export function DistanceGoalTile({
  goal,
  onPress,
}: {
  goal: DistanceGoal;
  onPress: () => void;
}) {
  const figures = useFigures();
  const isReadable = useAccess() === 'readable';
  const plan =
    figures && isReadable
      ? distancePlan(goal, figures.history.runs, figures.now)
      : null;
  const isWhole = isFullyShared(goalRange(goal), figures?.sharedSince ?? null);
  function linesIn(texts: Texts) {
    const {t, format} = texts;
    const dates = format.range(goalRange(goal));
    if (!plan) {
      return [t('goals.unknown'), dates];
    }
    const done = inline(goalProgressText(texts, goal, plan, isWhole), dates);
    if (!isWhole && plan.status !== 'achieved') {
      return [t('goals.partlyShared'), done];
    }
    const {neededPerWeekM} = plan;
    const needed =
      neededPerWeekM === null
        ? []
        : [t('goals.needed', {distance: format.kmToGo(neededPerWeekM)})];
    return [goalStatusText(texts, plan), ...needed, done];
  }
  return (
    <GoalTile
      title={goalTitle(useTexts(), goal)}
      glyph={plan?.status === 'achieved' ? CircleCheck : Target}
      progress={plan?.progress ?? 0}
      tone={plan && isWhole ? TONES[plan.status] : 'muted'}
      linesIn={linesIn}
      onPress={onPress}
    />
  );
}

export function RaceGoalTile({
  goal,
  onPress,
}: {
  goal: RaceGoal;
  onPress: () => void;
}) {
  const {status, daysLeft, progress, targetPaceSecPerKm} = raceStatus(
    goal,
    useCalendar(),
  );
  function linesIn(texts: Texts) {
    const {t, format} = texts;
    const distance = raceDistanceName(texts, goal.distanceKm * 1000);
    return [
      inline(
        t(`goals.race.${status}`, {count: daysLeft}),
        format.date(dayOfIso(goal.date)),
      ),
      t('goals.race.target', {
        distance,
        time: format.duration(goal.targetTimeSec),
      }),
      t('goals.race.pace', {pace: format.pace(targetPaceSecPerKm)}),
    ];
  }
  return (
    <GoalTile
      title={goal.name}
      glyph={Flag}
      progress={progress}
      tone={status === 'past' ? 'muted' : 'accent'}
      linesIn={linesIn}
      onPress={onPress}
    />
  );
}
