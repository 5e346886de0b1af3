import {useState} from 'react';
import {Question} from '../../../components/Question';
import {useGoalChanges} from '../../../hooks/goals';
import {useTexts} from '../../../i18n/texts';

/** Render `question`; `ask` shows it. */
export function useGoalDeletion(
  goalId: string | undefined,
  onDeleted?: () => void,
) {
  const {t} = useTexts();
  const {remove} = useGoalChanges();
  const [asking, setAsking] = useState(false);
  const question =
    asking && goalId ? (
      <Question
        question={t('goals.deleteQuestion')}
        confirm={t('goals.delete')}
        cancel={t('goals.keep')}
        onCancel={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false);
          if (remove(goalId)) {
            onDeleted?.();
          }
        }}
      />
    ) : null;
  return {ask: () => setAsking(true), question};
}
