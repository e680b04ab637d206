import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Badge } from '@/components/ui';
import { useNotSaved } from '@/hooks/useConversation';
import { useI18n } from '@/i18n';

export function NotSavedBadge({
  threadId,
  style,
}: {
  threadId: string;
  style: StyleProp<ViewStyle>;
}): ReactNode {
  const { t } = useI18n();
  return useNotSaved(threadId) && <Badge icon="eye-off" label={t('chat.notSaved')} style={style} />;
}
