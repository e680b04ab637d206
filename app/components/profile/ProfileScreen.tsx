import type { Profile } from '@astro/contract';
import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactElement } from 'react';
import { BackHeader, Dialog, goBack, Screen, Text } from '@/components/ui';
import { useI18n } from '@/i18n';
import { ProfileForm, type ProfileFormProps } from './ProfileForm';

/** The editor as a screen of its own. It asks before typed details are lost, and goes back once they are saved. */
export function ProfileScreen({
  profile,
  onSaved,
}: Pick<ProfileFormProps, 'profile' | 'onSaved'>): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();
  const saved = useRef(false);
  const [unsaved, setUnsaved] = useState(false);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(unsaved, ({ data: { action } }) => {
    if (saved.current) navigation.dispatch(action);
    else setLeaving(action);
  });

  function finish(result: Profile): void {
    saved.current = true;
    onSaved?.(result);
    goBack();
  }

  return (
    <Screen header={<BackHeader title={t(profile ? 'profile.editTitle' : 'profile.newTitle')} />}>
      {!profile && <Text tone="muted">{t('profile.newLead')}</Text>}
      <ProfileForm profile={profile} onEdit={setUnsaved} onSaved={finish} />
      <Dialog
        visible={leaving !== null}
        title={t('profile.discardTitle')}
        message={t('profile.discardText')}
        confirmLabel={t('profile.discard')}
        cancelLabel={t('profile.keepEditing')}
        destructive
        onConfirm={() => {
          setLeaving(null);
          if (leaving) navigation.dispatch(leaving);
        }}
        onCancel={() => setLeaving(null)}
      />
    </Screen>
  );
}
