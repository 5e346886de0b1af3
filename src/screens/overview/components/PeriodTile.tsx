import TrendingUp from 'lucide-react-native/icons/trending-up';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Caption, Text} from '../../../components/Text';
import {Tile} from '../../../components/Tile';
import {TileTitle} from '../../../components/TileTitle';
import {TotalsBlock} from '../../../components/TotalsBlock';
import {useOpen} from '../../../hooks/navigation';
import type {Figures} from '../../../hooks/reading';
import {
  aloud,
  changeText,
  countsSince,
  sentence,
  spokenTotals,
} from '../../../i18n/phrases';
import {useTexts, type Texts} from '../../../i18n/texts';
import type {Metric} from '../../../models/history';
import {periodOf} from '../../../stats/calendar';
import {changeOf} from '../../../stats/comparison';
import type {ComparedPeriod} from '../../../stats/periods';
import {isFullyShared} from '../../../stats/sharedDays';
import {METRICS} from '../../../stats/totals';

interface Props {
  period: ComparedPeriod;
  figures: Figures;
  className: string;
  /** For the week card, which steps back and has its arrows beside the title. */
  weeksAgo?: number;
}

export function PeriodTile({
  period,
  figures: {sharedSince},
  className,
  weeksAgo,
}: Props) {
  const texts = useTexts();
  const {t} = texts;
  const open = useOpen();
  const {unit, range, totals, previous} = period;

  const title = weeksAgo
    ? t('overview.weeksAgo', {count: weeksAgo})
    : t(`overview.this.${unit}`);
  const dates =
    countsSince(texts, range, sharedSince) ?? texts.format.range(range);
  const canCompare = isFullyShared(
    periodOf(unit, range.first, -1),
    sharedSince,
  );

  const changeIn = (metric: Metric) =>
    canCompare ? changeOf(metric, totals, previous) : null;
  const before = t(`overview.before.${weeksAgo ? 'whole' : unit}`);
  const against = (key: 'as' | 'than' | 'comparedWith') =>
    canCompare
      ? t(`overview.against.${key}`, {before})
      : t('overview.notShared');
  const onCourseM = isFullyShared(range, sharedSince)
    ? period.onCourseForM
    : null;
  const onCourse = ({format}: Texts) =>
    onCourseM === null
      ? null
      : t('overview.onCourse', {distance: format.km(onCourseM, 0)});

  const spokenChanges = METRICS.map(metric => {
    const change = changeIn(metric);
    return (
      change !== null &&
      `${t(`common.metrics.${metric}`)} ${changeText(aloud(texts), metric, change)}`
    );
  });

  return (
    <Tile
      label={title}
      value={sentence(
        dates,
        spokenTotals(texts, totals),
        against('comparedWith'),
        ...spokenChanges,
        onCourse(aloud(texts)),
      )}
      onPress={() => open.range(range)}
      className={className}>
      {weeksAgo === undefined ? (
        <TileTitle title={title} caption={dates} />
      ) : (
        <View className="min-h-11 pr-24">
          <Text size="heading">{title}</Text>
          <Caption>{dates}</Caption>
        </View>
      )}
      <TotalsBlock
        totals={totals}
        changeIn={changeIn}
        against={
          <Caption size="small">
            {against(changeIn('distance') === 0 ? 'as' : 'than')}
          </Caption>
        }
      />
      {onCourseM === null ? null : (
        <View className="flex-row items-center gap-2">
          <Icon glyph={TrendingUp} size={16} />
          <Text size="caption">{onCourse(texts)}</Text>
        </View>
      )}
    </Tile>
  );
}
