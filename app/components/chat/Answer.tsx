import type { Message } from '@astro/contract';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, Pill } from '@/components/ui';
import { useOnline, useProfile } from '@/hooks';
import { useI18n } from '@/i18n';
import { space } from '@/theme';
import { AnswerFooter } from './AnswerFooter';
import { bubbles } from './bubbles';
import { Markdown } from './Markdown';
import { TypingDots } from './TypingDots';

/** The same functions from one render to the next, so that finished answers are not drawn again. */
export interface AnswerActions {
  onAsk: (question: string) => void;
  onRetry: (answer: Message) => void;
  onAskOnTheirs: (answer: Message, profileId: string) => void;
}

interface AnswerProps extends AnswerActions {
  answer: Message;
  onUnfold: () => void;
}

function Suggestions({ answer, onAsk, onAskOnTheirs }: AnswerProps): ReactElement {
  const { t } = useI18n();
  const online = useOnline();
  const relative = useProfile(answer.askOnProfileId);
  return (
    <View role="group" aria-label={t('chat.followUps')} style={styles.chips}>
      {relative && (
        <Pill
          icon="user"
          label={t('chat.askOnTheirs', { name: relative.name })}
          disabled={!online}
          onPress={() => onAskOnTheirs(answer, relative.id)}
        />
      )}
      {answer.followUps.map((question) => (
        <Pill key={question} label={question} disabled={!online} onPress={() => onAsk(question)} />
      ))}
    </View>
  );
}

function Failed({ answer, onRetry }: AnswerProps): ReactElement {
  const { t } = useI18n();
  const online = useOnline();
  return (
    <Banner
      kind="error"
      text={t('chat.failed')}
      action={
        <Button
          variant="quiet"
          icon="refresh-cw"
          label={t('common.retry')}
          disabled={!online}
          onPress={() => onRetry(answer)}
          style={styles.retry}
        />
      }
    />
  );
}

export const Answer = memo(function Answer(props: AnswerProps): ReactElement {
  const { answer, onUnfold } = props;
  const done = answer.status === 'done';
  if (answer.status === 'failed') return <Failed {...props} />;
  return (
    <View style={styles.answer}>
      <View style={[bubbles.answer, !answer.text && styles.waiting]}>
        <View testID="answer" aria-busy={!done}>
          {answer.text ? <Markdown text={answer.text} unfinished={!done} /> : <TypingDots />}
        </View>
        {done && <AnswerFooter answer={answer} onUnfold={onUnfold} />}
      </View>
      {done && <Suggestions {...props} />}
    </View>
  );
});

const styles = StyleSheet.create({
  answer: { gap: space.md, paddingRight: space.sm },
  waiting: { alignSelf: 'flex-start' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  retry: { maxWidth: '50%', marginVertical: space.xs },
});
