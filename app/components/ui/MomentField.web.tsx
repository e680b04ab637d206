import { dateSchema, foldDigits } from '@astro/contract';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useI18n } from '@/i18n';
import { space } from '@/theme';
import { Input, Labelled } from './Field';
import type { MomentFieldProps } from './moment';

// `index` is the part's place in the value. A first digit above `highestLead` can have no second one.
const DAY = { name: 'day', index: 2, length: 2, highestLead: 3 } as const;
const MONTH = { name: 'month', index: 1, length: 2, highestLead: 1 } as const;
const YEAR = { name: 'year', index: 0, length: 4, highestLead: 9 } as const;
const HOUR = { name: 'hour', index: 0, length: 2, highestLead: 2 } as const;
const MINUTE = { name: 'minute', index: 1, length: 2, highestLead: 5 } as const;

const join = (parts: string[], separator: string): string =>
  parts.some(Boolean) ? parts.map((part) => (part.length === 1 ? `0${part}` : part)).join(separator) : '';

/** A date or a time of day, typed in a box for each part. The cursor moves on when a part is complete. */
export function MomentField({ mode, value, onChange, label, error, hint }: MomentFieldProps): ReactElement {
  const { t, format, language } = useI18n();
  const isDate = mode === 'date';
  const separator = isDate ? '-' : ':';
  const yearFirst = language === 'zh' || language === 'ja';
  const boxes = isDate ? (yearFirst ? [YEAR, MONTH, DAY] : [DAY, MONTH, YEAR]) : [HOUR, MINUTE];
  const inputs = useRef<(TextInput | null)[]>([]);
  const movedOn = useRef(false);

  // What was typed ("5") stands for as long as it is what the value ("05") came from.
  const [typed, setTyped] = useState<string[]>([]);
  const source = join(typed, separator) === value ? typed : value.split(separator);
  const parts = boxes.map((_, index) => source[index] ?? '');

  function type(position: number, text: string): void {
    const box = boxes[position];
    if (!box) return;
    const folded = foldDigits(text);
    const digits = folded.replace(/\D/g, '').slice(0, box.length);
    const next = parts.with(box.index, digits);
    setTyped(next);
    onChange(join(next, separator));
    const complete =
      digits.length === box.length || Number(digits[0]) > box.highestLead || /\d\D$/.test(folded);
    const following = complete ? inputs.current[position + 1] : null;
    following?.focus();
    movedOn.current = Boolean(following);
  }

  // Saying the date back in words catches a swapped day and month.
  const echo = isDate
    ? dateSchema.safeParse(value).success && format.date(value, 'long')
    : t('common.clockHint');

  return (
    <Labelled label={label} error={error} hint={hint ?? (echo || undefined)}>
      <View role="group" aria-label={label} style={styles.boxes}>
        {boxes.map((box, position) => (
          <View key={box.name} style={{ flex: box === YEAR ? 1.2 : 1 }}>
            <Input
              ref={(input) => void (inputs.current[position] = input)}
              label={t(`common.${box.name}`)}
              placeholder={t(`common.${box.name}`)}
              value={parts[box.index] ?? ''}
              onChangeText={(text) => type(position, text)}
              onKeyPress={(event) => {
                // A Tab pressed from habit would skip the box that the cursor has just moved to.
                if (movedOn.current && event.nativeEvent.key === 'Tab') event.preventDefault();
                movedOn.current = false;
              }}
              invalid={Boolean(error)}
              inputMode="numeric"
              autoComplete="off"
              // `selectTextOnFocus` selects a moment later, and could take the first digit typed with it.
              onFocus={({ target }) => (target as unknown as HTMLInputElement).select()}
            />
          </View>
        ))}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({ boxes: { flexDirection: 'row', gap: space.sm } });
