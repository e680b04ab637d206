import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useI18n } from '@/i18n';
import { colors, radius, size, space } from '@/theme';
import { Button } from './Button';
import { Rise } from './motion';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  destructive?: boolean;
  busy?: boolean;
  confirmDisabled?: boolean;
  /** A field or an error, between the message and the buttons. */
  children?: ReactNode;
}

export function Dialog(props: DialogProps): ReactElement {
  const { t } = useI18n();
  return (
    <Overlay visible={props.visible} label={props.title} onClose={props.onCancel} place="center">
      <Rise style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text variant="heading" heading={2}>
            {props.title}
          </Text>
          {props.message ? <Text tone="muted">{props.message}</Text> : null}
          {props.children}
          <Button
            label={props.confirmLabel}
            variant={props.destructive ? 'danger' : 'primary'}
            busy={props.busy}
            disabled={props.confirmDisabled}
            onPress={props.onConfirm}
            style={styles.confirm}
          />
          <Button
            label={props.cancelLabel ?? t('common.cancel')}
            variant="outline"
            onPress={props.onCancel}
          />
        </ScrollView>
      </Rise>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: size.dialog,
    maxHeight: '88%',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.panel,
  },
  content: { padding: space.xl, gap: space.md },
  confirm: { marginTop: space.sm },
});
