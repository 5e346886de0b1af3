import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {MilestoneRow} from '../../../components/MilestoneRows';
import {useOpen, useStack} from '../../../hooks/navigation';
import type {Figures} from '../../../hooks/reading';
import {useTexts} from '../../../i18n/texts';
import {SharedSinceCaption} from '../../shared/SharedSinceCaption';

const LATEST = 5;

export function MilestonesCard({figures: {milestones}}: {figures: Figures}) {
  const {t} = useTexts();
  const open = useOpen();
  const stack = useStack();
  return (
    <Card title={t('milestones.title')}>
      <SharedSinceCaption />
      {milestones.reached
        .slice(-LATEST)
        .reverse()
        .map(milestone => (
          <MilestoneRow
            key={milestone.kind + milestone.value}
            milestone={milestone}
            onOpen={open.run}
          />
        ))}
      <Button
        kind="plain"
        label={t('milestones.all')}
        onPress={() => stack.navigate('Milestones')}
      />
    </Card>
  );
}
