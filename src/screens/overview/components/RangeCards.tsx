import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {extent} from '../../../components/charts/axes';
import {TotalsRow} from '../../../components/TotalsRow';
import {useOpen} from '../../../hooks/navigation';
import type {Figures} from '../../../hooks/reading';
import {countsSince} from '../../../i18n/phrases';
import {useTexts} from '../../../i18n/texts';
import {daysIn} from '../../../stats/calendar';
import {LifetimeRow} from '../../shared/LifetimeRow';

export function RecentCard({
  figures: {periods, sharedSince},
}: {
  figures: Figures;
}) {
  const texts = useTexts();
  const {t} = texts;
  const open = useOpen();
  return (
    <Card title={t('overview.recent')}>
      {periods.rolling.map(({range, totals}) => (
        <View key={range.first} className="rounded-xl bg-page px-3 py-2.5">
          <TotalsRow
            title={t('overview.lastDays', {count: daysIn(range)})}
            dates={countsSince(texts, range, sharedSince)}
            totals={totals}
            onPress={() => open.range(range)}
          />
        </View>
      ))}
    </Card>
  );
}

export function YearsCard({figures}: {figures: Figures}) {
  const texts = useTexts();
  const open = useOpen();
  const {periods, sharedSince} = figures;
  const [, mostM] = extent(periods.years.map(({totals}) => totals.distanceM));
  return (
    <Card title={texts.t('overview.years')}>
      {[...periods.years].reverse().map(({range, totals}) => (
        <TotalsRow
          key={range.first}
          title={texts.format.period(range)}
          dates={countsSince(texts, range, sharedSince)}
          totals={totals}
          barOfM={mostM}
          onPress={() => open.range(range)}
        />
      ))}
      <View className="rounded-xl bg-tint px-3 py-2.5">
        <LifetimeRow figures={figures} onOpen={open.range} />
      </View>
    </Card>
  );
}
