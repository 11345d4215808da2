import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Input } from '@/components/ui/text-field';
import { radius, space } from '@/constants/theme';
import { useAccount, useMe } from '@/context/account';
import { themedStyles } from '@/context/theme';
import { messageText } from '@/domain/chat/message';
import { check, problemIn, type Problem } from '@/domain/problem';
import { describeProblem } from '@/locales/describe-problem';
import type { Writing } from '@/store/chat/chat';
import { PhotoSourceDialog } from '../photos/photo-source-dialog';
import { typingBox } from './typing-box';

const BLANK: Writing = { text: '' };

export function Composer({ threadId }: { threadId: string | null }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { chat } = useAccount();
  const to = useMe().role === 'member' ? null : threadId;
  const [writing, setWriting] = useState(() => chat.unfinished.get(to) ?? BLANK);
  const [failure, setFailure] = useState<Problem>();
  const [picking, setPicking] = useState(false);
  const checked = check(messageText, writing.text);
  const problem = checked.ok ? failure : { ...checked.problems[0], field: 'message' };
  const canSend = checked.ok && Boolean(checked.value || writing.imageUri);

  function change(next: Writing): void {
    chat.unfinished.set(to, next);
    setWriting(next);
    setFailure(undefined);
  }

  function send(): void {
    if (!checked.ok || !canSend) return;
    change(BLANK);
    chat.send(to, { ...writing, text: checked.value }).catch((error: unknown) => {
      change({ ...writing, text: writing.text + (chat.unfinished.get(to)?.text ?? '') });
      setFailure(problemIn(error));
    });
  }

  const box = typingBox(send);
  return (
    <Column gap="sm" style={styles.composer}>
      {writing.imageUri && (
        <Row gap="xs">
          <Image
            source={{ uri: writing.imageUri }}
            cachePolicy="none"
            alt={t('chat.photo')}
            style={styles.preview}
          />
          <IconButton
            icon="close"
            label={t('chat.removePhoto')}
            onPress={() => change({ text: writing.text })}
          />
        </Row>
      )}
      {problem && (
        <Text role="alert" variant="small" color="danger">
          {describeProblem(problem)}
        </Text>
      )}
      <Row gap="sm" align="flex-end">
        <IconButton
          outlined
          icon="image-outline"
          label={t('chat.addPhoto')}
          onPress={() => setPicking(true)}
          style={styles.round}
        />
        <Input
          {...box}
          multiline
          label={t('fields.message')}
          placeholder={t('chat.write')}
          value={writing.text}
          invalid={!checked.ok}
          onChangeText={(text) => {
            change({ ...writing, text });
            if (threadId && text) chat.typing.announce(threadId);
          }}
          boxStyle={styles.box}
          style={[styles.text, box.style]}
        />
        <IconButton
          icon="arrow-up"
          color="onAccent"
          label={t('chat.send')}
          disabled={!canSend}
          onPress={send}
          style={[styles.round, styles.send]}
        />
      </Row>
      {picking && (
        <PhotoSourceDialog
          onClose={() => setPicking(false)}
          onPicked={(imageUri) => {
            change({ ...writing, imageUri });
            setPicking(false);
          }}
        />
      )}
    </Column>
  );
}

const SIZE = 48;

const useStyles = themedStyles((colors) => ({
  composer: { paddingBottom: space.md },
  preview: { width: 72, height: 72, borderRadius: radius.card },
  round: { width: SIZE, height: SIZE, borderRadius: radius.pill },
  send: { backgroundColor: colors.accent },
  box: { flex: 1, minHeight: SIZE, borderRadius: SIZE / 2, paddingHorizontal: space.lg },
  text: { minHeight: SIZE - 2, maxHeight: 132, textAlignVertical: 'center' },
}));
