import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Card } from '../../components/Card';
import { Decoration } from '../../components/Decoration';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useChatRole } from './useChatRole';
import { useDraftText, useLocalChatData } from './useLocalChatData';

interface Props {
  conversation: Schemas['Conversation'];
}

/** Explains what the company sees of a seeker who has not sent a profile. */
export function PrivacyCard({ conversation: { alias, companyName } }: Props) {
  const { t } = useTranslation();
  const role = useChatRole();
  return (
    <Card className="mx-5 mb-3 gap-2">
      <View className="flex-row items-center gap-3">
        <Decoration>
          <IconTile icon="shield" tone="teal" />
        </Decoration>
        <Text variant="label" className="flex-1">
          {t(`chat.intro.${role}Title`)}
        </Text>
      </View>
      <Text variant="caption" color="secondary">
        {t(`chat.intro.${role}Message`, { alias, companyName })}
      </Text>
    </Card>
  );
}

/** Openings that fill an empty draft. */
export function Suggestions({ conversation: { id, origin } }: Props) {
  const { t } = useTranslation();
  const { drafts } = useLocalChatData();
  const hasDraft = useDraftText(id) !== '';
  if (hasDraft) return null;

  const suggestions = t(`chat.intro.suggestions.${origin}`, { returnObjects: true });
  return (
    <View className="items-end gap-2 px-5 pb-2">
      <Text variant="captionBold" color="secondary" className="px-2">
        {t('chat.intro.suggestionsTitle')}
      </Text>
      {Object.values(suggestions).map((suggestion) => (
        <Touchable
          key={suggestion}
          onPress={() => drafts.setText(id, suggestion)}
          containerClassName="max-w-full"
          className="min-h-[44px] justify-center rounded-[20px] border border-primary bg-surface px-3.5 py-2"
        >
          <Text variant="captionBold" color="primary">
            {suggestion}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
