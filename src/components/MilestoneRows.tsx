import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Globe from 'lucide-react-native/icons/globe';
import Medal from 'lucide-react-native/icons/medal';
import Route from 'lucide-react-native/icons/route';
import {
  aloud,
  inline,
  leftToGo,
  milestoneName,
  sentence,
  spokenRun,
} from '../i18n/phrases';
import {useTexts} from '../i18n/texts';
import type {CountedRun} from '../models/history';
import type {Milestone, NextMilestone} from '../stats/milestones';
import type {MilestoneKind} from '../stats/milestoneSteps';
import {Icon, IconBadge, type Glyph} from './Icon';
import {Ring} from './Progress';
import {Row} from './Row';

export const MILESTONE_GLYPHS: Record<MilestoneKind, Glyph> = {
  runCount: Footprints,
  runOverKm: Route,
  raceDistanceKm: Medal,
  totalKm: Globe,
  weekKm: CalendarRange,
  monthKm: CalendarDays,
  yearKm: CalendarCheck,
  weekStreak: Flame,
};

interface ReachedProps {
  milestone: Milestone;
  /** Without it the row names no run, as on the run's own page. */
  onOpen?: (run: CountedRun) => void;
}

export function MilestoneRow({milestone, onOpen}: ReachedProps) {
  const texts = useTexts();
  const {format} = texts;
  const {run, kind} = milestone;
  const date = format.date(run.day);
  return (
    <Row
      leading={<IconBadge glyph={MILESTONE_GLYPHS[kind]} />}
      title={milestoneName(texts, milestone)}
      caption={
        onOpen &&
        inline(date, format.km(run.distanceM), format.pace(run.paceSecPerKm))
      }
      spoken={onOpen && sentence(date, spokenRun(texts, run))}
      onPress={onOpen && (() => onOpen(run))}
    />
  );
}

export function NextMilestoneRow({next}: {next: NextMilestone}) {
  const texts = useTexts();
  return (
    <Row
      leading={
        <Ring progress={next.progress}>
          <Icon glyph={MILESTONE_GLYPHS[next.kind]} size={18} />
        </Ring>
      }
      title={milestoneName(texts, next)}
      caption={leftToGo(texts, next)}
      spoken={leftToGo(aloud(texts), next)}
    />
  );
}
