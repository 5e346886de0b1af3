import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Note} from '../../../components/Notice';
import {Text} from '../../../components/Text';
import {useAccessRequest, useFigures} from '../../../hooks/reading';
import {useTexts} from '../../../i18n/texts';

const STEPS = ['step1', 'step2', 'step3', 'step4'] as const;

/** How to turn access on, and how to get runs into Health. Children follow "Check again". */
export function AccessSteps({children}: PropsWithChildren) {
  const {t} = useTexts();
  const {ask, busy, answered, failed} = useAccessRequest();
  const hasWorkouts = (useFigures()?.history.workoutCount ?? 0) > 0;
  return (
    <>
      <Card title={t('health.help.stepsTitle')}>
        {STEPS.map((step, index) => (
          <View key={step} className="flex-row items-center gap-3">
            <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-tint px-2">
              <Text strong size="caption" tone="accent">
                {index + 1}
              </Text>
            </View>
            <Text className="flex-1">{t(`health.help.${step}`)}</Text>
          </View>
        ))}
        {failed ? (
          <Note warning text={t('health.failed.title')} />
        ) : answered ? (
          <Note
            warning={!hasWorkouts}
            text={t(
              hasWorkouts ? 'health.help.found' : 'health.help.stillNothing',
            )}
          />
        ) : null}
        <Button label={t('health.help.check')} onPress={ask} busy={busy} />
        {children}
      </Card>
      <Card title={t('health.empty.adviceTitle')}>
        <Text tone="muted">{t('health.empty.advice')}</Text>
      </Card>
    </>
  );
}
