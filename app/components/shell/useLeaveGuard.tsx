import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactElement } from 'react';
import { Dialog } from '@/components/ui';
import { useI18n } from '@/i18n';

interface LeaveGuard {
  /** The question, to be rendered in the screen. */
  dialog: ReactElement;
  /** Call before leaving once nothing would be lost. */
  release: () => void;
}

/** Asks before a screen with unsaved changes is left. */
export function useLeaveGuard(unsaved: boolean): LeaveGuard {
  const { t } = useI18n();
  const navigation = useNavigation();
  const released = useRef(false);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(unsaved, ({ data: { action } }) => {
    if (released.current) navigation.dispatch(action);
    else setLeaving(action);
  });

  return {
    release: () => void (released.current = true),
    dialog: (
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
    ),
  };
}
