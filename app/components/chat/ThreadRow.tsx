import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, IconButton, Row } from '@/components/ui';
import { useToday } from '@/hooks';
import { useI18n } from '@/i18n';
import type { ThreadSummary } from '@/store/chat/selectors';
import { colors, radius, space, tint } from '@/theme';

const REVEALED = 88;

/** With a mouse, letting go of a swipe also clicks the row. */
const CLICK_AFTER_SWIPE_MS = 300;

interface ThreadRowProps {
  thread: ThreadSummary;
  onOpen: () => void;
  /** Absent while it cannot be deleted. */
  onDelete?: () => void;
}

export function ThreadRow({ thread, onOpen, onDelete }: ThreadRowProps): ReactElement {
  const { t, format } = useI18n();
  const today = useToday();
  const swipeable = useRef<SwipeableMethods>(null);
  const deafUntil = useRef(0);

  const { title, updatedAt, matchId, unsaved } = thread;
  const day = format.dayOf(updatedAt);
  const when = day === format.date(today) ? `${day}, ${format.timeOf(updatedAt)}` : day;
  const settle = (): void => void (deafUntil.current = Date.now() + CLICK_AFTER_SWIPE_MS);
  const unlessSwiped = (action?: () => void) => () => Date.now() > deafUntil.current && action?.();

  return (
    <Swipeable
      ref={swipeable}
      enabled={Boolean(onDelete)}
      overshootRight={false}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => void (deafUntil.current = Infinity)}
      onSwipeableWillClose={settle}
      onSwipeableWillOpen={() => {
        onDelete?.();
        swipeable.current?.close();
      }}
      renderRightActions={() => (
        <View style={styles.revealed}>
          <Icon name="trash-2" tone="red" />
        </View>
      )}
    >
      <View testID="thread" style={styles.card}>
        <Row
          icon={matchId ? 'heart' : unsaved ? 'eye-off' : 'message-circle'}
          title={title}
          subtitle={unsaved ? `${when} · ${t('chat.notSaved')}` : when}
          trailing={null}
          onPress={unlessSwiped(onOpen)}
          accessibilityActions={onDelete && [{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={onDelete}
          style={styles.row}
        />
        <IconButton
          icon="trash-2"
          tone="muted"
          label={t('chat.deleteLabel', { title })}
          disabled={!onDelete}
          onPress={unlessSwiped(onDelete)}
        />
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: space.sm, borderRadius: radius.row, backgroundColor: tint(colors.red, 0.16) },
  revealed: { width: REVEALED, alignItems: 'center', justifyContent: 'center' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  row: { flex: 1, paddingRight: 0 },
});
