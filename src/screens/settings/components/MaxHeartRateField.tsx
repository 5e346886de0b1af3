import {valibotResolver} from '@hookform/resolvers/valibot';
import {useForm} from 'react-hook-form';
import {TextField} from '../../../components/form/Fields';
import {useTexts} from '../../../i18n/texts';
import type {Settings} from '../../../models/stored';
import {maxHeartRateForm} from '../../../stats/goals/forms';

interface Props {
  saved: number | null;
  onSave: (change: Pick<Settings, 'maxHrOverride'>) => void;
}

/** Saves when the field is left. */
export function MaxHeartRateField({saved, onSave}: Props) {
  const {t} = useTexts();
  const {control, handleSubmit} = useForm({
    resolver: valibotResolver(maxHeartRateForm),
    defaultValues: {maxHr: saved === null ? '' : String(saved)},
    shouldFocusError: false,
  });
  return (
    <TextField
      control={control}
      name="maxHr"
      label={t('settings.maxHr')}
      inputMode="numeric"
      placeholder={t('settings.automatic')}
      onBlur={() => void handleSubmit(values => onSave(values))()}
    />
  );
}
