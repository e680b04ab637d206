import { LIMITS, type Profile } from '@astro/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeleteDialog } from '@/components/shell/DeleteDialog';
import { Avatar, Group, IconButton, Row } from '@/components/ui';
import { useOnline, useProfiles } from '@/hooks';
import { useI18n } from '@/i18n';
import { useDeleteProfileMutation } from '@/store/api';
import { size } from '@/theme';

export function ProfilesGroup(): ReactElement {
  const { t, format } = useI18n();
  const online = useOnline();
  const profiles = useProfiles();
  const [deleteProfile] = useDeleteProfileMutation();
  const [deleting, setDeleting] = useState<Profile>();
  const full = profiles.length >= LIMITS.profiles;
  return (
    <Group label={t('settings.profiles')}>
      {profiles.map((profile) => (
        <View key={profile.id} style={styles.line}>
          <Row
            leading={<Avatar name={profile.name} size={size.disc} />}
            // Named by its own text: a label would leave out the avatar's initial, which voice control can see.
            aria-label={undefined}
            title={profile.name}
            subtitle={`${t(`profile.relations.${profile.relation}`)} · ${format.date(profile.birthDate)}`}
            trailing={profile.relation === 'self' ? undefined : null}
            disabled={!online}
            onPress={() => router.push(`/profile/${profile.id}`)}
            style={styles.row}
          />
          {profile.relation !== 'self' && (
            <IconButton
              icon="trash-2"
              tone="muted"
              label={t('settings.deleteProfile', { name: profile.name })}
              disabled={!online}
              onPress={() => setDeleting(profile)}
            />
          )}
        </View>
      ))}
      <Row
        icon="plus"
        tone="gold"
        title={t('profile.newTitle')}
        subtitle={full ? t('errors.profile_limit') : undefined}
        disabled={!online || full}
        onPress={() => router.push('/profile/new')}
      />
      {deleting && (
        <DeleteDialog
          title={t('settings.deleteProfileTitle', { name: deleting.name })}
          message={t('settings.deleteProfileText')}
          remove={() => deleteProfile(deleting.id)}
          onClose={() => setDeleting(undefined)}
        />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
});
