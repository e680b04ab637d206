import { useState, type ReactElement } from 'react';
import { DeleteDialog } from '@/components/shell/DeleteDialog';
import { Field, Group, Row } from '@/components/ui';
import { useOnline, useSignOut } from '@/hooks';
import { useI18n } from '@/i18n';
import { settings as english } from '@/i18n/en/settings';
import { useDeleteAccountMutation } from '@/store/api';
import { isOneOf } from './confirmWord';

function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useI18n();
  const [deleteAccount] = useDeleteAccountMutation();
  const [typed, setTyped] = useState('');
  const word = t('settings.deleteWord');
  return (
    <DeleteDialog
      title={t('settings.deleteAccountTitle')}
      message={t('settings.deleteAccountText')}
      confirmLabel={t('settings.deleteForGood')}
      // The English word always works, since the keyboard may lack the script of the app's language.
      confirmDisabled={!isOneOf(typed, [word, english.deleteWord])}
      remove={() => deleteAccount()}
      onClose={onClose}
    >
      <Field
        label={t('settings.typeToConfirm', { word })}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </DeleteDialog>
  );
}

export function AccountGroup(): ReactElement {
  const { t } = useI18n();
  const online = useOnline();
  const signOut = useSignOut();
  const [deleting, setDeleting] = useState(false);
  return (
    <Group label={t('settings.account')}>
      <Row icon="log-out" tone="red" title={t('profile.signOut')} trailing={null} onPress={signOut} />
      <Row
        icon="user-x"
        tone="red"
        title={t('settings.deleteAccount')}
        disabled={!online}
        onPress={() => setDeleting(true)}
      />
      {deleting && <DeleteAccountDialog onClose={() => setDeleting(false)} />}
    </Group>
  );
}
