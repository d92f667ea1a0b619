import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { ListRow, RowGroup } from '../../components/ListRow';
import { Monogram } from '../../components/Monogram';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SuccessMark } from '../../components/SuccessMark';
import { INTERVIEW_POINTS } from '../../domain/points';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useVisitList } from '../exhibitors/useVisitList';
import { AwardRow, GIFT_RING_SIZE } from '../points/GiftProgress';

function NextBoothCard({ booth }: { booth: Schemas['Booth'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const fairId = booth.fair.id;
  // The cached list may not yet mark the company of this scan as met.
  const nextVisit = useVisitList(fairId).find(
    ({ companyId, isMet }) => !isMet && companyId !== booth.companyId,
  );

  if (!nextVisit) return null;
  const { companyId, companyName, boothNo } = nextVisit;
  return (
    <RowGroup>
      <ListRow
        leading={<Monogram name={companyName} size={GIFT_RING_SIZE} />}
        title={companyName}
        subtitle={t('boothScan.unlocked.nextBooth', { boothNo })}
        onPress={() => navigation.replace('CompanyDetail', { companyId, fairId })}
      />
    </RowGroup>
  );
}

export function ChatUnlocked({ receipt }: { receipt: Schemas['InterviewReceipt'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { booth, balance, conversationId } = receipt;

  return (
    <Screen offlineMessage={null}>
      <ScrollContent isCentered>
        <SuccessMark
          icon="unlock"
          title={t('boothScan.unlocked.title')}
          message={t('boothScan.unlocked.message', { company: booth.companyName })}
        />
        <RowGroup>
          <AwardRow balance={balance} awardedPoints={INTERVIEW_POINTS} />
        </RowGroup>
        <NextBoothCard booth={booth} />
      </ScrollContent>
      <Footer>
        <Button
          label={t('boothScan.openChat')}
          icon="messages"
          onPress={() => navigation.replace('Chat', { conversationId })}
        />
        <Button label={t('common.done')} variant="secondary" onPress={navigation.goBack} />
      </Footer>
    </Screen>
  );
}
