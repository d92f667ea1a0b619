import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FailureBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DiscardSheet } from '../../components/DiscardGuard';
import { Icon } from '../../components/Icon';
import { ListRow, RowGroup } from '../../components/ListRow';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { TextField } from '../../components/TextField';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { MAX_NOTE_LENGTH, type NoteEditor } from './useNoteEditor';
import { useSavedCompanies } from './useSavedCompanies';

export function NoteCard({ editor }: { editor: NoteEditor }) {
  const { t } = useTranslation();
  const { note, draft } = editor;
  const savedCompanies = useSavedCompanies();

  // An editor that opened without the stored note would overwrite it.
  if (!savedCompanies.data) {
    return savedCompanies.error ? (
      <RowGroup>
        <ListRow
          icon="note"
          tone="neutral"
          title={t('exhibitors.note.title')}
          subtitle={t('exhibitors.note.loadFailed')}
          trailing={<Icon name="refresh" color="secondary" />}
          onPress={savedCompanies.refetch}
        />
      </RowGroup>
    ) : (
      <Skeleton>
        <SkeletonRows count={1} />
      </Skeleton>
    );
  }
  if (draft === undefined) {
    return (
      <RowGroup>
        <ListRow
          icon="note"
          tone="warning"
          title={t(note ? 'exhibitors.note.title' : 'exhibitors.note.add')}
          subtitle={note || t('exhibitors.note.purpose')}
          trailing={<Icon name={note ? 'edit' : 'add'} color="secondary" />}
          onPress={editor.openEditor}
        />
      </RowGroup>
    );
  }
  return (
    <Card>
      <TextField
        label={t('exhibitors.note.title')}
        placeholder={t('exhibitors.note.placeholder')}
        hint={t('exhibitors.note.privacy')}
        error={editor.isTooLong ? t('common.tooLong', { maxLength: MAX_NOTE_LENGTH }) : undefined}
        lengthLimit={MAX_NOTE_LENGTH}
        value={draft}
        onChangeText={editor.setDraft}
        readOnly={editor.isSaving}
        multiline
        autoFocus
      />
    </Card>
  );
}

/** The footer's content while the note is being edited. */
export function NoteActions({ editor }: { editor: NoteEditor }) {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isLargeText = useIsLargeText();
  const buttonClassName = isLargeText ? 'grow' : 'flex-1';

  return (
    <>
      <FailureBanner error={editor.error} />
      <View className={`flex-row gap-3 ${isLargeText ? 'flex-wrap' : 'flex-nowrap'}`}>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          containerClassName={buttonClassName}
          isStretched={!isLargeText}
          isDisabled={editor.isSaving}
          onPress={editor.hasChanges ? () => setIsConfirmingDiscard(true) : editor.closeEditor}
        />
        <Button
          label={t('exhibitors.note.save')}
          containerClassName={buttonClassName}
          isStretched={!isLargeText}
          isBusy={editor.isSaving}
          isDisabled={editor.isTooLong}
          onPress={editor.hasChanges ? editor.saveDraft : editor.closeEditor}
        />
      </View>
      {isConfirmingDiscard && (
        <DiscardSheet
          onConfirm={editor.closeEditor}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
