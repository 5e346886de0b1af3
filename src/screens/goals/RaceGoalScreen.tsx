import {valibotResolver} from '@hookform/resolvers/valibot';
import {useForm} from 'react-hook-form';
import {Columns} from '../../components/Columns';
import {DateField, TextField} from '../../components/form/Fields';
import {Text} from '../../components/Text';
import {useGoalChanges, useGoals} from '../../hooks/goals';
import type {ScreenProps} from '../../hooks/navigation';
import {useCalendar} from '../../hooks/runtime';
import {useTexts} from '../../i18n/texts';
import {isoOfDay} from '../../stats/calendar';
import {
  TIME_FIELDS,
  raceGoalFields,
  raceGoalForm,
} from '../../stats/goals/forms';
import {GoalForm} from './components/GoalForm';

export function RaceGoalScreen({route: {params}}: ScreenProps<'RaceGoal'>) {
  const {t, language} = useTexts();
  const {saveRace} = useGoalChanges();
  const goal = useGoals().races.find(({id}) => id === params.goalId);
  const {today} = useCalendar();
  const form = useForm({
    resolver: valibotResolver(raceGoalForm(language, today, goal)),
    defaultValues: goal
      ? raceGoalFields(goal, language)
      : {
          name: '',
          date: isoOfDay(today),
          distanceKm: '',
          hours: '',
          minutes: '',
          seconds: '',
        },
  });
  const {control} = form;
  return (
    <GoalForm
      title={t('goals.form.raceTitle')}
      form={form}
      goalId={goal?.id}
      onSave={values => saveRace(values, goal)}>
      <TextField control={control} name="name" label={t('goals.form.name')} />
      <Columns>
        <DateField control={control} name="date" label={t('goals.form.date')} />
        <TextField
          control={control}
          name="distanceKm"
          label={t('goals.form.distanceKm')}
          inputMode="decimal"
        />
      </Columns>
      <Text strong>{t('goals.form.time')}</Text>
      <Columns>
        {TIME_FIELDS.map(name => (
          <TextField
            key={name}
            control={control}
            name={name}
            label={t(`goals.form.${name}`)}
            inputMode="numeric"
            placeholder="0"
          />
        ))}
      </Columns>
    </GoalForm>
  );
}
