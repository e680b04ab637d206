import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AccountGroup } from '@/components/settings/AccountGroup';
import { ConversationsGroup } from '@/components/settings/ConversationsGroup';
import { GeneralGroup } from '@/components/settings/GeneralGroup';
import { ProfilesGroup } from '@/components/settings/ProfilesGroup';
import { OfflineBanner } from '@/components/shell/banners';
import { Avatar, BackHeader, Screen, Text } from '@/components/ui';
import { useProfiles, useUser } from '@/hooks';
import { useI18n } from '@/i18n';
import { space } from '@/theme';

export default function SettingsScreen(): ReactElement | null {
  const { t } = useI18n();
  const user = useUser();
  const self = useProfiles().find(({ relation }) => relation === 'self');
  if (!user || !self) return null;
  return (
    <Screen header={<BackHeader title={t('common.settings')} />}>
      <OfflineBanner />
      <View style={styles.centred}>
        <Avatar name={self.name} size={80} ringed />
        <View>
          <Text variant="display" center>
            {self.name}
          </Text>
          <Text tone="muted" center>
            {user.authSubject}
          </Text>
        </View>
      </View>
      <GeneralGroup user={user} />
      <ConversationsGroup user={user} />
      <ProfilesGroup />
      <AccountGroup />
      <View style={styles.centred}>
        <Text variant="small" tone="muted" center>
          {t('settings.guidance')}
        </Text>
        <Text variant="caption" tone="muted" center>
          {t('settings.credit')}
        </Text>
        <Text variant="caption" tone="muted" center>
          {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center', gap: space.md } });
