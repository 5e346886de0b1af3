import {TotalsRow} from '../../components/TotalsRow';
import type {Figures} from '../../hooks/reading';
import {useTexts} from '../../i18n/texts';
import type {DayRange} from '../../models/time';
import {periodOf} from '../../stats/calendar';

interface Props {
  figures: Figures;
  onOpen: (range: DayRange) => void;
}

export function LifetimeRow({
  figures: {history, periods, now, sharedSince},
  onOpen,
}: Props) {
  const {t, format} = useTexts();
  const first = history.runs[0]?.day ?? now.today;
  const since = t('common.since', {date: format.date(sharedSince ?? first)});
  return (
    <TotalsRow
      title={sharedSince === null ? t('common.lifetime') : since}
      dates={sharedSince === null ? since : undefined}
      totals={periods.lifetime}
      onPress={() =>
        onOpen({
          first: periodOf('year', first).first,
          last: periods.year.range.last,
        })
      }
    />
  );
}
