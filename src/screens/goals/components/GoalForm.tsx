import {usePreventRemove} from '@react-navigation/native';
import {useEffect, useRef, useState, type PropsWithChildren} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import Toast from 'react-native-toast-message';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Question} from '../../../components/Question';
import {useStack} from '../../../hooks/navigation';
import {useTexts} from '../../../i18n/texts';
import {Cards} from '../../shared/Cards';
import {Page} from '../../shared/Page';
import {useGoalDeletion} from './useGoalDeletion';

interface Props<Fields extends FieldValues, Values> {
  title: string;
  form: UseFormReturn<Fields, unknown, Values>;
  /** The goal being edited, which can also be deleted here. */
  goalId: string | undefined;
  /** Gives false where the goal could not be saved. */
  onSave: (values: Values) => boolean;
}

/** Saving, deleting and leaving, around the fields given as children. */
export function GoalForm<Fields extends FieldValues, Values>(
  props: PropsWithChildren<Props<Fields, Values>>,
) {
  const {title, form, goalId, onSave, children} = props;
  const {t} = useTexts();
  const stack = useStack();
  const [isAsking, setAsking] = useState(false);
  // Not state, so that the form need not render again just to close.
  const isFinished = useRef(false);
  function finish() {
    isFinished.current = true;
    stack.goBack();
  }
  const deletion = useGoalDeletion(goalId, finish);

  usePreventRemove(form.formState.isDirty, ({data}) =>
    isFinished.current ? stack.dispatch(data.action) : setAsking(true),
  );

  // The message about the fields ends with the form.
  useEffect(() => () => Toast.hide(), []);

  const save = form.handleSubmit(
    values => !isFinished.current && onSave(values) && finish(),
    () => Toast.show({type: 'error', text1: t('goals.form.invalid')}),
  );

  return (
    <Page title={title}>
      <Cards noFigures>
        <Card>{children}</Card>
        <Card>
          <Button label={t('goals.form.save')} onPress={() => void save()} />
          {goalId ? (
            <Button
              kind="destructive"
              label={t('goals.delete')}
              onPress={deletion.ask}
            />
          ) : null}
        </Card>
      </Cards>
      {deletion.question}
      {isAsking ? (
        <Question
          question={t('goals.form.discardQuestion')}
          confirm={t('goals.form.discard')}
          cancel={t('goals.form.keepEditing')}
          onConfirm={() => {
            setAsking(false);
            finish();
          }}
          onCancel={() => setAsking(false)}
        />
      ) : null}
    </Page>
  );
}
