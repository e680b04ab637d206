import { addDays, GENDERS, LIMITS, RELATIONS, type Profile, type Relation } from '@astro/contract';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import {
  Banner,
  Button,
  Card,
  Choices,
  Field,
  Labelled,
  MomentField,
  SwitchRow,
  useReveal,
} from '@/components/ui';
import { useOnline, useToday } from '@/hooks';
import { useI18n } from '@/i18n';
import { failureOf, type Failure } from '@/services/failure';
import { useCreateProfileMutation, useUpdateProfileMutation } from '@/store/api';
import { space } from '@/theme';
import { ClockOffset } from './ClockOffset';
import { checkDraft, draftOf, edited, type Draft, type DraftErrors } from './draft';
import { PlaceField } from './PlaceField';

const RELATIVES = RELATIONS.filter((relation) => relation !== 'self');
// The phone's date picker opens about thirty years back, nearer to most births than today is.
const TYPICAL_AGE_DAYS = 11_000;

export interface ProfileFormProps {
  /** The profile to edit. Without one, the form makes a new profile. */
  profile?: Profile;
  /** The relation that a new profile starts with. `self` is not asked about. */
  relation?: Relation;
  onSaved?: (profile: Profile) => void;
  /** Told, after each edit, whether leaving would lose something. */
  onEdit?: (unsaved: boolean) => void;
}

export function ProfileForm({ profile, relation, onSaved, onEdit }: ProfileFormProps): ReactElement {
  const { t } = useI18n();
  const today = useToday();
  const online = useOnline();
  const reveal = useReveal();
  const top = useRef<View>(null);
  const [create, creation] = useCreateProfileMutation();
  const [update, updating] = useUpdateProfileMutation();
  const [draft, setDraft] = useState(() => draftOf(profile, relation));
  const [submitted, setSubmitted] = useState(false);
  const [failure, setFailure] = useState<Failure>();

  const checked = checkDraft(draft, today);
  const errors: DraftErrors = submitted ? { ...failure?.fields, ...checked.errors } : {};
  const saving = creation.isLoading || updating.isLoading;
  const isSelf = draft.relation === 'self';

  function edit(change: Partial<Draft>): void {
    const next = edited(draft, change);
    setDraft(next);
    setFailure(undefined);
    onEdit?.(!shallowEqual(next, draftOf(profile, relation)));
  }

  async function save(): Promise<void> {
    setSubmitted(true);
    setFailure(undefined);
    const { input, errors: faults } = checked;
    if (!input) {
      if (faults.name ?? faults.relation ?? faults.birthDate) reveal(top.current);
      return;
    }
    const { data, error } = await (profile ? update({ ...input, id: profile.id }) : create(input));
    if (data) onSaved?.(data);
    else setFailure(failureOf(error));
  }

  return (
    <View ref={top} style={styles.form}>
      <Card style={styles.card}>
        <Field
          label={t('profile.name')}
          value={draft.name}
          onChangeText={(name) => edit({ name })}
          error={errors.name}
          autoCapitalize="words"
          autoComplete={isSelf ? 'name' : 'off'}
          autoCorrect={false}
        />
        {!isSelf && (
          <Labelled label={t('profile.relation')} error={errors.relation}>
            <Choices
              label={t('profile.relation')}
              options={RELATIVES.map((value) => ({ value, label: t(`profile.relations.${value}`) }))}
              value={draft.relation}
              onChange={(value) => edit({ relation: value })}
            />
          </Labelled>
        )}
        <MomentField
          mode="date"
          label={t('profile.birthDate')}
          value={draft.birthDate}
          onChange={(birthDate) => edit({ birthDate })}
          error={errors.birthDate}
          earliest={LIMITS.earliestBirthDate}
          latest={today}
          opensAt={addDays(today, -TYPICAL_AGE_DAYS)}
        />
        <View>
          {!draft.timeUnknown && (
            <MomentField
              mode="time"
              label={t('profile.birthTime')}
              value={draft.birthTime}
              onChange={(birthTime) => edit({ birthTime })}
              error={errors.birthTime}
            />
          )}
          <SwitchRow
            title={t('profile.timeUnknown')}
            subtitle={draft.timeUnknown ? t('profile.timeUnknownHint') : undefined}
            value={draft.timeUnknown}
            onChange={(timeUnknown) => edit({ timeUnknown })}
            style={styles.toggle}
          />
        </View>
        <PlaceField
          placeId={draft.placeId}
          placeName={draft.placeName}
          error={errors.placeId}
          onChange={edit}
        />
        {!draft.timeUnknown && (
          <ClockOffset
            draft={draft}
            error={errors.utcOffsetSeconds}
            onChange={(offset) => edit({ offset })}
          />
        )}
        <Labelled label={t('profile.gender')}>
          <Choices
            label={t('profile.gender')}
            options={GENDERS.map((value) => ({ value, label: t(`profile.genders.${value}`) }))}
            value={draft.gender}
            onChange={(gender) => edit({ gender: gender === draft.gender ? null : gender })}
          />
        </Labelled>
      </Card>
      {!online ? (
        <Banner kind="offline" text={t('common.offline')} />
      ) : (
        failure && <Banner kind="error" text={t(`errors.${failure.code}`)} />
      )}
      <Button
        label={t(saving ? 'profile.casting' : isSelf && !profile ? 'profile.saveSelf' : 'common.save')}
        busy={saving}
        disabled={!online}
        onPress={save}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.lg },
  card: { padding: space.lg, paddingVertical: space.xl, gap: space.lg },
  toggle: { paddingHorizontal: 0, paddingVertical: space.xs },
});
