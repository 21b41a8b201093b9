import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PostDraft } from '../../../hooks/groups/usePostDraft';
import { TextField } from '../../forms/TextField';
import { IconButton } from '../../IconButton';
import { Row } from '../../layout/Stack';

const COUNTER_THRESHOLD = 20;
const ESTIMATED_LINE_LENGTH = 24;
const MAX_LINE_COUNT = 4;

export function PostComposer({ draft }: { draft: PostDraft }): ReactNode {
  const { t } = useTranslation();
  const { text, remainingLength, canSend, setText, sendPost } = draft;
  const isTooLong = remainingLength < 0;
  const hasCounter = !isTooLong && remainingLength <= COUNTER_THRESHOLD;

  return (
    <Row gap={10} align="flex-start">
      <TextField
        label={t('groups.feed.postLabel')}
        placeholder={t('groups.feed.placeholder')}
        isLabelHidden
        value={text}
        onChangeText={setText}
        unitLabel={hasCounter ? String(remainingLength) : undefined}
        error={
          isTooLong
            ? t('groups.feed.tooLong', { count: -remainingLength })
            : undefined
        }
        multiline
        numberOfLines={clamp(
          Math.ceil(text.length / ESTIMATED_LINE_LENGTH),
          1,
          MAX_LINE_COUNT,
        )}
        submitBehavior="blurAndSubmit"
        enterKeyHint="send"
        onSubmitEditing={sendPost}
        containerStyle={styles.field}
      />
      <IconButton
        icon="send"
        variant="primary"
        size={50}
        label={t('groups.feed.send')}
        isDisabled={!canSend}
        onPress={sendPost}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
