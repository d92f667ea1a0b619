import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Footer } from '../../components/Footer';
import { Icon } from '../../components/Icon';
import { ListRow, RowGroup } from '../../components/ListRow';
import { Monogram } from '../../components/Monogram';
import { ProgressRing } from '../../components/ProgressRing';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SuccessMark } from '../../components/SuccessMark';
import { Text } from '../../components/Text';
import { getGiftProgress, INTERVIEW_POINTS } from '../../domain/points';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../i18n/useFormat';
import { useVisitList } from '../exhibitors/useVisitList';

function GiftProgressCard({ balance }: { balance: number }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { fraction, missingInterviewCount } = getGiftProgress(balance);
  const hasEarnedGift = fraction === 0 && balance > 0;

  return (
    <Card accessible className="flex-row items-center gap-3">
      <ProgressRing fraction={hasEarnedGift ? 1 : fraction} size={56}>
        <Icon name="gift" size={22} color="primary" isFilled />
      </ProgressRing>
      <View className="flex-1">
        <Text variant="label" isTabular>
          {t('boothScan.unlocked.balance', { balance: formatNumber(balance) })}
        </Text>
        <Text variant="caption" color="secondary">
          {hasEarnedGift
            ? t('boothScan.unlocked.giftEarned')
            : t('boothScan.unlocked.giftProgress', { count: missingInterviewCount })}
        </Text>
      </View>
      <Badge tone="success" label={`+${INTERVIEW_POINTS}`} />
    </Card>
  );
}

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
        leading={<Monogram name={companyName} size={56} />}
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
        <GiftProgressCard balance={balance} />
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
