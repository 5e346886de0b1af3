import {valibotResolver} from '@hookform/resolvers/valibot';
import {useForm} from 'react-hook-form';
import {Columns} from '../../components/Columns';
import {DateField, TextField} from '../../components/form/Fields';
import {useGoalChanges, useGoals} from '../../hooks/goals';
import type {ScreenProps} from '../../hooks/navigation';
import {useCalendar} from '../../hooks/runtime';
import {useTexts} from '../../i18n/texts';
import {isoOfDay, periodOf} from '../../stats/calendar';
import {distanceGoalFields, distanceGoalForm} from '../../stats/goals/forms';
import {GoalForm} from './components/GoalForm';

export function DistanceGoalScreen({
  route: {params},
}: ScreenProps<'DistanceGoal'>) {
  const {t, language} = useTexts();
  const {saveDistance} = useGoalChanges();
  const goal = useGoals().distance.find(({id}) => id === params.goalId);
  const year = periodOf('year', useCalendar().today);
  const form = useForm({
    resolver: valibotResolver(distanceGoalForm(language)),
    defaultValues: goal
      ? distanceGoalFields(goal, language)
      : {
          targetKm: '',
          startDate: isoOfDay(year.first),
          endDate: isoOfDay(year.last),
        },
  });
  const {control} = form;
  return (
    <GoalForm
      title={t('goals.form.distanceTitle')}
      form={form}
      goalId={goal?.id}
      onSave={values => saveDistance(values, goal)}>
      <TextField
        control={control}
        name="targetKm"
        label={t('goals.form.targetKm')}
        inputMode="decimal"
      />
      <Columns>
        <DateField
          control={control}
          name="startDate"
          label={t('goals.form.startDate')}
        />
        <DateField
          control={control}
          name="endDate"
          label={t('goals.form.endDate')}
        />
      </Columns>
    </GoalForm>
  );
}
