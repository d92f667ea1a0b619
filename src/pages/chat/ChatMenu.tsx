import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ReportSheet } from './ReportSheet';
import { useBlockMutation } from './useBlockMutation';
import { useChatRole } from './useChatRole';
import { useCounterpartName } from './useCounterpartName';

export function ChatMenu({ conversation }: { conversation: Schemas['Conversation'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSeeker = useChatRole() === 'seeker';
  const name = useCounterpartName(conversation);
  const { id, companyId, companyName, seekerName, isLocked } = conversation;
  const interviewId = conversation.interviews.at(-1)?.id;
  const blocking = useBlockMutation(id);
  const [openSheet, setOpenSheet] = useState<'menu' | 'block' | 'report'>();
  const [reportReason, setReportReason] = useState('');
  const closeSheet = () => setOpenSheet(undefined);

  function openProfile(): void {
    closeSheet();
    if (isSeeker) navigation.navigate('CompanyDetail', { companyId });
    else if (interviewId) navigation.navigate('CandidateDetail', { interviewId });
  }

  return (
    <>
      <IconButton icon="more" label={t('chat.menu.label')} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <Sheet title={name} onClose={closeSheet}>
          <View>
            {(isSeeker || seekerName !== null) && (
              <ListRow
                icon={isSeeker ? 'buildings' : 'addressBook'}
                title={isSeeker ? t('chat.menu.viewCompany') : t('chat.menu.viewProfile')}
                onPress={openProfile}
              />
            )}
            <ListRow
              icon="flag"
              tone="warning"
              title={t('chat.report.action')}
              onPress={() => setOpenSheet('report')}
            />
            {isSeeker && !isLocked && (
              <ListRow
                icon="block"
                tone="danger"
                title={t('chat.block.action')}
                onPress={() => setOpenSheet('block')}
              />
            )}
          </View>
        </Sheet>
      )}
      {openSheet === 'block' && (
        <ConfirmSheet
          title={t('chat.block.title', { companyName })}
          message={t('chat.block.message')}
          confirmLabel={t('chat.block.confirm')}
          isDestructive
          isBusy={blocking.isPending}
          onConfirm={() => blocking.mutate(true, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'report' && (
        <ReportSheet
          conversationId={id}
          initialReason={reportReason}
          onChangeReason={setReportReason}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
