import { cleanLine, countCharacters, LIMITS, type FieldError } from '@astro/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Banner, Button, Field, Icon, Row, Text, useReveal } from '@/components/ui';
import { useI18n } from '@/i18n';
import { failureOf } from '@/services/failure';
import { usePlacesQuery } from '@/store/api';
import { colors, radius, space } from '@/theme';
import type { Draft } from './draft';

const SHORTEST_QUERY = 2;
const TYPING_PAUSE_MS = 150;

type Birthplace = Pick<Draft, 'placeId' | 'placeName'>;

interface PlaceFieldProps extends Birthplace {
  error: FieldError | undefined;
  onChange: (place: Birthplace) => void;
}

function Suggestions({
  typed,
  onChange,
}: { typed: string } & Pick<PlaceFieldProps, 'onChange'>): ReactElement {
  const { t } = useI18n();
  const [query, setQuery] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setQuery(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  // `data` keeps the last list on screen while the next is fetched.
  const { data, error, isFetching, refetch } = usePlacesQuery(query ?? skipToken);

  if (error && !isFetching) {
    const retry = <Button variant="quiet" label={t('common.retry')} onPress={refetch} />;
    return <Banner kind="error" text={t(`errors.${failureOf(error).code}`)} action={retry} />;
  }
  if (!data?.places.length) {
    return (
      <Text variant="small" tone="muted" role="status">
        {t(!data || isFetching || query !== typed ? 'profile.searching' : 'profile.noPlaces')}
      </Text>
    );
  }
  return (
    <View style={styles.list}>
      {data.places.map(({ id, name }) => {
        const [town = name, ...region] = name.split(', ');
        return (
          <Row
            key={id}
            testID="place"
            label={name}
            title={town}
            subtitle={region.join(', ')}
            trailing={null}
            onPress={() => {
              Keyboard.dismiss();
              onChange({ placeId: id, placeName: name });
            }}
            style={styles.place}
          />
        );
      })}
    </View>
  );
}

/** Only a place chosen from the list counts: any further typing takes the choice back. */
export function PlaceField({ placeId, placeName, error, onChange }: PlaceFieldProps): ReactElement {
  const { t } = useI18n();
  const reveal = useReveal();
  const field = useRef<View>(null);
  const typed = cleanLine(placeName);
  const searching = !placeId && countCharacters(typed) >= SHORTEST_QUERY;
  return (
    <View ref={field} onLayout={() => searching && reveal(field.current)} style={styles.field}>
      <Field
        label={t('profile.place')}
        placeholder={t('profile.placePlaceholder')}
        icon={placeId ? undefined : 'search'}
        trailing={placeId ? <Icon name="check" size={18} tone="gold" /> : null}
        value={placeName}
        onChangeText={(text) => onChange({ placeId: '', placeName: text })}
        error={error}
        maxLength={LIMITS.placeQueryLength}
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
      />
      {searching && <Suggestions typed={typed} onChange={onChange} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  list: { padding: space.xs, borderRadius: radius.field, backgroundColor: colors.raised },
  place: { paddingVertical: 6 },
});
