import {CARD} from '../../../components/Card';
import {NextMilestoneRow} from '../../../components/MilestoneRows';
import {Tile} from '../../../components/Tile';
import {TileTitle} from '../../../components/TileTitle';
import {useStack} from '../../../hooks/navigation';
import type {Figures} from '../../../hooks/reading';
import {aloud, leftToGo, milestoneName, sentence} from '../../../i18n/phrases';
import {useTexts} from '../../../i18n/texts';

export function NextMilestoneCard({figures: {milestones}}: {figures: Figures}) {
  const texts = useTexts();
  const {t} = texts;
  const stack = useStack();
  const nearest = milestones.next[0]!;
  const count = milestones.streakWeeks;
  const streak = count > 1 ? t('milestones.streakOf', {count}) : undefined;
  return (
    <Tile
      label={t('milestones.nextMilestone')}
      value={sentence(
        milestoneName(texts, nearest),
        leftToGo(aloud(texts), nearest),
        streak,
      )}
      onPress={() => stack.navigate('Milestones')}
      className={CARD}>
      <TileTitle title={t('milestones.nextMilestone')} caption={streak} />
      <NextMilestoneRow next={nearest} />
    </Tile>
  );
}
