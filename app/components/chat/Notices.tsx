import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '@/components/shell/banners';
import { Banner, Text } from '@/components/ui';
import { useOnline } from '@/hooks';
import { useAppSelector } from '@/hooks/useStore';
import { useI18n } from '@/i18n';
import type { FailureCode } from '@/services/failure';
import { space } from '@/theme';

const FEW_QUESTIONS = 5;

/** Above the composer: why asking is paused or was refused, or that few of the day's questions are left. */
export function Notices({ refusal }: { refusal: FailureCode | null }): ReactElement {
  const { t, format } = useI18n();
  const online = useOnline();
  const remaining = useAppSelector(({ conversations: { allowance }, device }) =>
    allowance?.date === device.today ? allowance.remaining : Infinity,
  );
  return (
    <View style={styles.notices}>
      {!online ? (
        <OfflineBanner />
      ) : refusal ? (
        <Banner kind="warning" text={t(`errors.${refusal}`)} />
      ) : (
        remaining <= FEW_QUESTIONS && (
          <Text variant="caption" tone="muted" center>
            {t('chat.remaining', { remaining: format.number(remaining) })}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { paddingHorizontal: space.lg } });
