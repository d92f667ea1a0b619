import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Banner, FailureBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Decoration } from '../../components/Decoration';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Footer } from '../../components/Footer';
import { Monogram } from '../../components/Monogram';
import { ProfileTable } from '../../components/ProfileTable';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { StatusPicker } from './StatusPicker';
import { MAX_NOTE_LENGTH, useNoteDraft } from './useNoteDraft';

interface CandidateDetailProps {
  candidate: Schemas['Candidate'];
  onRefresh(): Promise<unknown>;
}

export function CandidateDetail({ candidate, onRefresh }: CandidateDetailProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const draft = useNoteDraft(candidate);
  const { profileSnapshot: profile, conversationId, note } = candidate;

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <Card className="gap-4">
          <View accessible className="flex-row items-center gap-3">
            <Decoration>
              <Monogram name={profile.name} shape="circle" size={56} />
            </Decoration>
            <View className="flex-1">
              <Text variant="heading">{profile.name}</Text>
              <Text variant="caption" color="secondary">
                {profile.nameKana}
              </Text>
            </View>
          </View>
          <StatusPicker candidate={candidate} />
        </Card>
        <Card className="gap-2">
          <Text role="heading" variant="captionBold" color="secondary">
            {t('candidates.detail.snapshot')}
          </Text>
          <ProfileTable profile={profile} />
        </Card>
        <Card className="gap-3">
          {draft.hasConflict && (
            <Banner
              icon="users"
              message={note ? t('candidates.note.changed', { note }) : t('candidates.note.removed')}
            />
          )}
          <TextField
            multiline
            label={t('candidates.note.label')}
            placeholder={t('candidates.note.placeholder')}
            hint={t('candidates.note.hint')}
            error={
              draft.isTooLong ? t('common.tooLong', { maxLength: MAX_NOTE_LENGTH }) : undefined
            }
            lengthLimit={MAX_NOTE_LENGTH}
            value={draft.text}
            onChangeText={draft.setText}
          />
        </Card>
      </ScrollContent>
      <Footer>
        {draft.hasChanges ? (
          <>
            <FailureBanner error={draft.error} />
            <Button
              label={t(draft.hasConflict ? 'candidates.note.replace' : 'candidates.note.save')}
              isBusy={draft.isSaving}
              isDisabled={draft.isTooLong}
              onPress={draft.saveNote}
            />
          </>
        ) : (
          <Button
            label={t('boothScan.openChat')}
            icon="messages"
            onPress={() => navigation.navigate('Chat', { conversationId })}
          />
        )}
      </Footer>
      <DiscardGuard hasUnsavedInput={draft.hasChanges} />
    </>
  );
}
