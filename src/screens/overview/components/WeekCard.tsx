import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState} from 'react';
import {View} from 'react-native';
import {RoundButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import type {Figures} from '../../../hooks/reading';
import {useTexts} from '../../../i18n/texts';
import {comparedPeriod} from '../../../stats/periods';
import {PeriodTile} from './PeriodTile';
import {WeekDays} from './WeekDays';

export function WeekCard({figures}: {figures: Figures}) {
  const {t} = useTexts();
  const {history, now, periods} = figures;
  const [weeksAgo, setWeeksAgo] = useState(0);
  const week =
    weeksAgo === 0
      ? periods.week
      : comparedPeriod(history.runs, 'week', now, -weeksAgo);
  return (
    <Card>
      <PeriodTile
        period={week}
        figures={figures}
        weeksAgo={weeksAgo}
        className="gap-1"
      />
      <View className="absolute right-3 top-3 flex-row gap-2">
        <RoundButton
          label={t('overview.previousWeek')}
          glyph={ChevronLeft}
          disabled={week.range.first <= (history.runs[0]?.day ?? now.today)}
          onPress={() => setWeeksAgo(weeksAgo + 1)}
        />
        <RoundButton
          label={t('overview.nextWeek')}
          glyph={ChevronRight}
          disabled={weeksAgo === 0}
          onPress={() => setWeeksAgo(weeksAgo - 1)}
        />
      </View>
      <WeekDays runs={history.runs} week={week.range} today={now.today} />
    </Card>
  );
}
