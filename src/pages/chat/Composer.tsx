import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { CONSTRAINTS } from '../../api/constraints';
import { FieldMessage } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { BareTextInput, LengthCounter } from '../../components/TextField';
import { showToast } from '../../components/Toast';
import { Touchable } from '../../components/Touchable';
import { countCodePoints } from '../../domain/text';
import { useFormat } from '../../i18n/useFormat';
import { useDraftText, useLocalChatData } from './useLocalChatData';

const MAX_LENGTH = CONSTRAINTS.MessageSendEvent.body.maxLength;
const COUNTER_THRESHOLD = MAX_LENGTH * 0.9;
const LINE_HEIGHT = 20;
const INPUT_PADDING = 8;

export function Composer({ conversationId }: { conversationId: string }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { outbox, drafts } = useLocalChatData();
  const text = useDraftText(conversationId);
  const length = countCodePoints(text);
  const isTooLong = length > MAX_LENGTH;
  const canSend = length > 0 && !isTooLong;
  // A multiline input does not shrink on every platform when its value is cleared.
  const emptyHeight = LINE_HEIGHT * useWindowDimensions().fontScale + 2 * INPUT_PADDING;

  async function sendDraft(): Promise<void> {
    // The store, unlike `text`, is already empty at the second tap of a double tap.
    const body = drafts.getText(conversationId).trim();
    if (body === '') return;
    drafts.setText(conversationId, '');
    try {
      await outbox.addMessage(conversationId, body);
    } catch {
      drafts.setText(conversationId, body + drafts.getText(conversationId));
      showToast(t('chat.composer.saveFailed'), 'error');
    }
  }

  return (
    <>
      {length >= COUNTER_THRESHOLD && (
        <View className="px-1">
          <FieldMessage
            isError
            message={
              isTooLong ? t('common.tooLong', { maxLength: formatNumber(MAX_LENGTH) }) : undefined
            }
            counter={<LengthCounter value={text} limit={MAX_LENGTH} />}
          />
        </View>
      )}
      <View className="flex-row items-end gap-3">
        <View className="min-h-[52px] flex-1 flex-row items-center rounded-control bg-field px-3.5 py-2">
          <BareTextInput
            aria-label={t('chat.composer.label')}
            placeholder={t('chat.composer.label')}
            multiline
            value={text}
            onChangeText={(value) => drafts.setText(conversationId, value)}
            style={{
              height: text === '' ? emptyHeight : undefined,
              maxHeight: 132,
              paddingTop: INPUT_PADDING,
              paddingBottom: INPUT_PADDING,
            }}
          />
        </View>
        <Touchable
          aria-label={t('chat.composer.send')}
          disabled={!canSend}
          onPress={sendDraft}
          className={`h-[52px] w-[52px] items-center justify-center rounded-full bg-primary ${canSend ? 'opacity-100' : 'opacity-50'}`}
        >
          <Icon name="send" size={24} color="on-accent" isFilled />
        </Touchable>
      </View>
    </>
  );
}
