import DateTimePicker from '@react-native-community/datetimepicker';
import type {PropsWithChildren} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {TextInput, View, type TextInputProps} from 'react-native';
import {useTexts} from '../../i18n/texts';
import {DAY_MS, dayOfIso, dayOfWall, isoOfDay} from '../../stats/calendar';
import {GOAL_LIMITS, type FormError} from '../../stats/goals/forms';
import {MAX_HR_LIMITS} from '../../stats/heartRate';
import {usePalette} from '../../themes/palette';
import typography from '../../themes/typography.json';
import {Later} from '../Later';
import {Caption, Text} from '../Text';
import {useAnnouncement} from '../useAnnouncement';

interface FieldProps<Fields extends FieldValues, Values> {
  control: Control<Fields, unknown, Values>;
  name: FieldPath<Fields>;
  label: string;
}

function Labelled({
  label,
  error,
  children,
}: PropsWithChildren<{label: string; error?: string}>) {
  const {t, format} = useTexts();
  const message =
    error &&
    t(`goals.errors.${error as FormError}`, {
      ...MAX_HR_LIMITS,
      nameLength: GOAL_LIMITS.nameLength,
      longestKm: format.exactKm(GOAL_LIMITS.longestKm),
    });
  useAnnouncement(message && `${label}: ${message}`);
  return (
    <View className="gap-1">
      <Caption>{label}</Caption>
      {children}
      {message ? (
        <Text role="alert" size="caption" tone="bad">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

export function TextField<Fields extends FieldValues, Values>({
  control,
  name,
  label,
  onBlur,
  ...input
}: FieldProps<Fields, Values> &
  Pick<TextInputProps, 'inputMode' | 'placeholder'> & {onBlur?: () => void}) {
  const {field, fieldState} = useController({control, name});
  const {roles} = usePalette();
  return (
    <Labelled label={label} error={fieldState.error?.message}>
      <TextInput
        {...input}
        ref={field.ref}
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={onBlur}
        returnKeyType="done"
        placeholderTextColor={roles.muted}
        maxFontSizeMultiplier={typography.sizes.heading.maxScale}
        className={`min-h-12 rounded-xl border bg-page px-3 py-2 font-regular text-heading text-text ${fieldState.error ? 'border-bad' : 'border-line'}`}
      />
    </Labelled>
  );
}

/** The picker works in UTC, so that no zone can move the date that it shows. */
export function DateField<Fields extends FieldValues, Values>({
  control,
  name,
  label,
}: FieldProps<Fields, Values>) {
  const {field, fieldState} = useController({control, name});
  const {language} = useTexts();
  const {roles} = usePalette();
  return (
    <Labelled label={label} error={fieldState.error?.message}>
      <View className="min-h-12 items-start justify-center">
        <Later>
          <DateTimePicker
            mode="date"
            display="compact"
            timeZoneName="UTC"
            locale={language === 'de' ? 'de-DE' : 'en-GB'}
            accentColor={roles.accent}
            accessibilityLabel={label}
            value={new Date((dayOfIso(field.value) + 0.5) * DAY_MS)}
            onValueChange={(_event, date) =>
              field.onChange(isoOfDay(dayOfWall(date.getTime())))
            }
          />
        </Later>
      </View>
    </Labelled>
  );
}
