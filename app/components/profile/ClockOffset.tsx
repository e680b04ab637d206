import { birthClockQuerySchema, type BirthClock, type FieldError } from '@astro/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, Choices, Field, Icon, Text } from '@/components/ui';
import { formatOffset, useI18n } from '@/i18n';
import { useBirthClockQuery } from '@/store/api';
import { size, space } from '@/theme';
import { offsetText, parseOffset, type Draft } from './draft';

interface ClockOffsetProps {
  draft: Draft;
  error: FieldError | undefined;
  onChange: (offset: string | null) => void;
}

/** The offsets come with the earlier instant first, which in a skipped hour is the clock after the change. */
const beforeAndAfter = ({ kind, offsets }: BirthClock): number[] =>
  kind === 'skipped' ? [...offsets].reverse() : offsets;

/** Shows the UTC offset that the chart will use, asks where the clocks changed, and lets the user type another. */
export function ClockOffset({ draft, error, onChange }: ClockOffsetProps): ReactElement | null {
  const { t } = useI18n();
  const [typing, setTyping] = useState(false);
  const { currentData: clock } = useBirthClockQuery(birthClockQuerySchema.safeParse(draft).data ?? skipToken);
  const own = clock?.kind === 'plain' ? clock.offsets[0] : undefined;
  const offset = draft.offset === null ? own : parseOffset(draft.offset);

  if (draft.offset !== null && (typing || error)) {
    return (
      <View>
        <Field
          label={t('profile.offset')}
          hint={t('profile.offsetHint')}
          value={draft.offset}
          onChangeText={onChange}
          error={error}
          keyboardType="numbers-and-punctuation"
          autoComplete="off"
          autoFocus
        />
        <Button
          variant="quiet"
          label={t('profile.resetOffset')}
          onPress={() => {
            setTyping(false);
            onChange(null);
          }}
        />
      </View>
    );
  }
  if (!clock && offset === undefined) return null;

  return (
    <View style={styles.clock}>
      {clock && clock.kind !== 'plain' && (
        <>
          <Banner kind="warning" text={t(`profile.${clock.kind}`)} />
          <Choices
            label={t('profile.offset')}
            options={beforeAndAfter(clock).map((value, index) => ({
              value,
              label: t(index === 0 ? 'profile.beforeChange' : 'profile.afterChange', {
                offset: formatOffset(value),
              }),
            }))}
            value={offset}
            onChange={(value) => {
              setTyping(false);
              onChange(offsetText(value));
            }}
          />
        </>
      )}
      {offset !== undefined && (
        <View style={styles.used}>
          <Icon name="globe" size={size.smallIcon} tone="muted" />
          <Text variant="small" tone="muted" style={styles.words}>
            {t('profile.offsetUsed', { offset: formatOffset(offset) })}
          </Text>
          <Button
            variant="quiet"
            label={t('profile.changeOffset')}
            onPress={() => {
              setTyping(true);
              onChange(offsetText(offset));
            }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { gap: space.sm, marginVertical: -space.xs },
  used: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginRight: -space.md },
  words: { flex: 1 },
});
