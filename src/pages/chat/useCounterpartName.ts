import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { shortenCompanyName } from '../exhibitors/companyName';
import { useChatRole } from './useChatRole';

/** Returns the name of the other side: the company, or the seeker's name or alias. */
export function useCounterpartName(conversation: Schemas['Conversation']): string {
  const { t } = useTranslation();
  const { companyName, seekerName, origin, alias } = conversation;
  if (useChatRole() === 'seeker') return shortenCompanyName(companyName);
  if (origin === 'interest') return t('chat.alias', { alias });
  return seekerName ?? t('chat.deletedAccount');
}
