import { LANGUAGE_DETAILS } from '@astro/contract';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useI18n } from '@/i18n';
import { colors } from '@/theme';
import { Button } from './Button';
import { fieldBox, Labelled } from './Field';
import { Icon } from './Icon';
import type { MomentFieldProps } from './moment';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

// The pickers run in UTC, which has no skipped hours: the device's zone must not move a clock time.
const onDay = (date: string, time = '12:00'): Date => new Date(`${date}T${time}:00Z`);

/** A date or a time of day, from the system's picker: a dialog on Android, wheels in a sheet on iOS. */
export function MomentField({
  mode,
  value,
  onChange,
  earliest,
  latest,
  opensAt,
  ...labelled
}: MomentFieldProps): ReactElement {
  const { t, format, language } = useI18n();
  const [draft, setDraft] = useState<Date | null>(null);
  const isDate = mode === 'date';
  const shown = value ? (isDate ? format.date(value, 'long') : format.clock(value)) : t('common.choose');
  const picker = {
    mode,
    timeZoneName: 'UTC',
    minimumDate: earliest ? onDay(earliest, '00:00') : undefined,
    maximumDate: latest ? onDay(latest, '23:59') : undefined,
  };

  function choose(moment: Date): void {
    onChange(isDate ? moment.toISOString().slice(0, 10) : moment.toISOString().slice(11, 16));
    setDraft(null);
  }

  function open(): void {
    Keyboard.dismiss();
    const day = value || opensAt || earliest;
    const start = isDate ? (day ? onDay(day) : new Date()) : onDay('2000-01-01', value || undefined);
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({ ...picker, value: start, onValueChange: (_, moment) => choose(moment) });
    } else {
      setDraft(start);
    }
  }

  return (
    <Labelled {...labelled}>
      <Touchable
        label={labelled.label}
        aria-valuetext={shown}
        onPress={open}
        style={[fieldBox.box, labelled.error && fieldBox.invalid]}
      >
        <Icon name={isDate ? 'calendar' : 'clock'} size={18} tone="muted" />
        <Text variant="input" tone={value ? 'text' : 'muted'}>
          {shown}
        </Text>
      </Touchable>
      {draft && (
        <Sheet visible title={labelled.label} onClose={() => setDraft(null)}>
          <DateTimePicker
            {...picker}
            value={draft}
            onValueChange={(_, moment) => setDraft(moment)}
            display="spinner"
            themeVariant="dark"
            textColor={colors.text}
            locale={LANGUAGE_DETAILS[language].locale}
            style={{ alignSelf: 'center' }}
          />
          <Button label={t('common.done')} onPress={() => choose(draft)} />
        </Sheet>
      )}
    </Labelled>
  );
}
