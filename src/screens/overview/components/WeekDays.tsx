import {useWindowDimensions, View} from 'react-native';
import {Row} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {Tile} from '../../../components/Tile';
import {useOpen} from '../../../hooks/navigation';
import {sentence} from '../../../i18n/phrases';
import {NO_VALUE} from '../../../i18n/quantities';
import {useTexts} from '../../../i18n/texts';
import type {CountedRun} from '../../../models/history';
import type {Day, DayRange} from '../../../models/time';
import {totalsPerStep} from '../../../stats/timeView';
import {runsIn} from '../../../stats/totals';
import {GUTTER, TOUCH_TARGET} from '../../../themes/layout';

interface Props {
  runs: readonly CountedRun[];
  week: DayRange;
  today: Day;
}

const LARGEST_TEXT_IN_CIRCLES = 1.25;

/** Seven circles; a list where they would be too narrow to tap or to read. */
export function WeekDays({runs, week, today}: Props) {
  const {t, format, spoken} = useTexts();
  const open = useOpen();
  const {width, fontScale} = useWindowDimensions();
  const asList =
    (width - 4 * GUTTER) / 7 < TOUCH_TARGET ||
    fontScale > LARGEST_TEXT_IN_CIRCLES;

  const days = totalsPerStep(runs, week, 'day').map(({range, totals}) => {
    const day = range.first;
    const ran = totals.runs > 0;
    const openDay = () =>
      totals.runs === 1 ? open.run(runsIn(runs, range)[0]!) : open.range(range);
    const onPress = ran ? openDay : undefined;
    const isToday = day === today;
    const value = sentence(
      isToday && t('overview.today'),
      format.date(day, 'spoken'),
      ran ? spoken.km(totals.distanceM) : day <= today && t('overview.noRun'),
    );

    if (asList) {
      return day > today ? null : (
        <Row
          key={day - week.first}
          title={
            isToday ? t('overview.today') : format.date(day, 'weekdayName')
          }
          value={ran ? format.km(totals.distanceM) : NO_VALUE}
          spoken={value}
          onPress={onPress}
        />
      );
    }
    return (
      <Tile
        key={day - week.first}
        label={format.date(day, 'weekday')}
        value={value}
        onPress={onPress}
        className="flex-1 items-center">
        <Text size="small" tone={isToday ? 'accent' : 'muted'} strong={isToday}>
          {format.date(day, 'weekday')}
        </Text>
        <View
          className={`rounded-full border-2 p-px ${isToday ? 'border-mark' : 'border-transparent'}`}>
          <View
            className={`h-[38px] w-[38px] items-center justify-center rounded-full ${ran ? 'bg-accent' : 'bg-page'}`}>
            <Text
              strong={day <= today}
              tone={ran ? 'onAccent' : day > today ? 'muted' : 'text'}>
              {format.date(day, 'dayNumber')}
            </Text>
          </View>
        </View>
        <Text size="small" strong={ran} tone={ran ? 'text' : 'muted'}>
          {ran
            ? format.kmNumber(totals.distanceM, 1)
            : day <= today
              ? '–'
              : ' '}
        </Text>
      </Tile>
    );
  });

  return <View className={asList ? '' : '-mx-1 -mb-1 flex-row'}>{days}</View>;
}
