import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { colors } from '@/theme';

interface OverlayProps {
  visible: boolean;
  label: string;
  onClose: () => void;
  place: 'center' | 'flex-end';
  children: ReactNode;
}

/** The dimmed layer under a sheet or a dialog. A tap on it, Escape and Android's back all close it. */
export function Overlay({ visible, label, onClose, place, children }: OverlayProps): ReactElement {
  return (
    <Modal
      visible={visible}
      aria-label={label}
      onRequestClose={onClose}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.layer, { justifyContent: place }]}>
        {children}
        <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
  // Last in order, so that focus starts inside the panel.
  backdrop: { position: 'absolute', inset: 0, zIndex: -1, cursor: 'auto' },
});
