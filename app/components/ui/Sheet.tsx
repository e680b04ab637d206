import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useI18n } from '@/i18n';
import { colors, radius, size, space } from '@/theme';
import { IconButton } from './Button';
import { Rise } from './motion';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Takes nearly the whole height, and leaves scrolling and padding to its content. */
  fill?: boolean;
  children: ReactNode;
}

export function Sheet({ visible, title, onClose, fill, children }: SheetProps): ReactElement {
  const { t } = useI18n();
  const insets = useSafeAreaInsets();
  return (
    <Overlay visible={visible} label={title} onClose={onClose} place="flex-end">
      <Rise
        style={[
          styles.sheet,
          fill && styles.fill,
          { marginTop: insets.top + space.xl, paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.handle} />
        <View style={styles.head}>
          <Text variant="heading" heading={2} style={styles.fill}>
            {title}
          </Text>
          <IconButton icon="x" label={t('common.close')} tone="muted" onPress={onClose} />
        </View>
        {fill ? (
          children
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
      </Rise>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: size.column,
    flexShrink: 1,
    backgroundColor: colors.panel,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  fill: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  head: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.gutter, paddingRight: space.md },
  content: { padding: space.gutter, paddingTop: space.sm, gap: space.lg },
});
