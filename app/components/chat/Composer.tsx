import { cleanText, countCharacters, LIMITS } from '@astro/contract';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputKeyPressEvent } from 'react-native';
import { IconButton, Text, tick, useTextStyle } from '@/components/ui';
import { useOnline } from '@/hooks';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useI18n } from '@/i18n';
import { drafted } from '@/store/chat/conversations';
import { selectDraftKey } from '@/store/chat/selectors';
import { colors, opacity, radius, size, space } from '@/theme';

const COUNT_FROM = LIMITS.questionLength * 0.8;
const TALLEST = 120;

/** Safari ends a composition before it reports the Enter that ended it, and marks that key with this code. */
const COMPOSING_KEY_CODE = 229;

function isPlainEnter({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing, keyCode } = nativeEvent as KeyboardEvent;
  return key === 'Enter' && !shiftKey && !isComposing && keyCode !== COMPOSING_KEY_CODE;
}

interface ComposerProps {
  threadId: string;
  /** The next question can be typed but not yet sent. */
  waiting: boolean;
  onAsk: (question: string) => void;
}

export function Composer({ threadId, waiting, onAsk }: ComposerProps): ReactElement {
  const { t, format } = useI18n();
  const dispatch = useAppDispatch();
  const online = useOnline();
  const key = useAppSelector((state) => selectDraftKey(state, threadId));
  const draft = useAppSelector((state) => state.conversations.drafts[key] ?? '');
  const [focused, setFocused] = useState(false);
  const look = useTextStyle(draft || t('chat.placeholder'), { variant: 'input' });

  const question = cleanText(draft);
  const length = countCharacters(question);
  const tooLong = length > LIMITS.questionLength;
  const sendable = online && !waiting && length > 0 && !tooLong;
  const counts = { length: format.number(length), limit: format.number(LIMITS.questionLength) };

  function send(): void {
    if (!sendable) return;
    tick();
    dispatch(drafted({ key, text: '' }));
    onAsk(question);
  }

  // On a phone Enter starts a new line, and the button sends.
  function onKeyPress(event: TextInputKeyPressEvent): void {
    if (Platform.OS !== 'web' || !isPlainEnter(event)) return;
    event.preventDefault();
    send();
  }

  return (
    <View style={styles.composer}>
      {length >= COUNT_FROM && (
        <Text
          variant="caption"
          tone={tooLong ? 'red' : 'muted'}
          role={tooLong ? 'alert' : undefined}
          style={styles.counter}
        >
          {tooLong ? t('chat.tooLong', counts) : `${counts.length} / ${counts.limit}`}
        </Text>
      )}
      <View style={styles.row}>
        <TextInput
          multiline
          aria-label={t('chat.inputLabel')}
          aria-invalid={tooLong}
          aria-disabled={!online}
          readOnly={!online}
          value={draft}
          placeholder={t('chat.placeholder')}
          placeholderTextColor={colors.muted}
          selectionColor={colors.gold}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          onChangeText={(text) => dispatch(drafted({ key, text }))}
          onKeyPress={onKeyPress}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[
            look,
            styles.input,
            GROWS,
            focused && styles.focused,
            tooLong && styles.invalid,
            !online && styles.paused,
          ]}
          {...(Platform.OS === 'web' && { rows: 1, disabled: !online })}
        />
        <IconButton
          icon="arrow-up"
          variant={sendable ? 'primary' : 'outline'}
          label={t('chat.send')}
          disabled={!sendable}
          onPress={send}
        />
      </View>
    </View>
  );
}

// A phone's box grows with its text by itself.
const GROWS = Platform.select<object>({ web: { fieldSizing: 'content' } });

const styles = StyleSheet.create({
  composer: { gap: space.xs, paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md },
  counter: { alignSelf: 'flex-end', marginRight: size.touch + space.xl },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  input: {
    flex: 1,
    minHeight: size.touch,
    maxHeight: TALLEST,
    paddingVertical: 10,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    outlineWidth: 0,
  },
  focused: { borderColor: colors.gold },
  invalid: { borderColor: colors.red },
  paused: { opacity: opacity.disabled },
});
