import { alertTopicQuerySchema, countCharacters, LIMITS, type FieldError } from '@astro/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Field, Text, useReveal } from '@/components/ui';
import { useI18n } from '@/i18n';
import { useAlertTopicQuery } from '@/store/api';
import { space } from '@/theme';

const PAUSE_MS = 300;

interface CustomGoalProps {
  value: string;
  error?: FieldError;
  onChange: (text: string) => void;
}

/** The user's own words, and the sphere that they are matched to. */
export function CustomGoal({ value, error, onChange }: CustomGoalProps): ReactElement {
  const { t, names } = useI18n();
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);

  // The Save button is a screen further down.
  const reveal = useReveal();
  const view = useRef<View>(null);
  useEffect(() => {
    if (error) reveal(view.current);
  }, [error, reveal]);

  const text = alertTopicQuerySchema.safeParse({ customText: settled }).data?.customText;
  const { data, isError } = useAlertTopicQuery(text ?? skipToken);
  const topic = text && !isError ? data?.topic : undefined;
  const left = LIMITS.customAlertLength - countCharacters(value);
  return (
    <View ref={view} style={styles.stack}>
      <Field
        label={t('alerts.customText')}
        placeholder={t('alerts.customPlaceholder')}
        value={value}
        onChangeText={onChange}
        error={error ?? (left < 0 ? 'too_long' : undefined)}
        trailing={
          <Text variant="caption" tone={left < 0 ? 'red' : 'muted'}>
            {left}
          </Text>
        }
      />
      {topic === 'general' ? (
        <Banner text={t('alerts.unmatched')} />
      ) : (
        topic && <Banner kind="success" text={t('alerts.matched', { sphere: names.spheres[topic] })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.md } });
