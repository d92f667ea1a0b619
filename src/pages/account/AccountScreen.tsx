import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUser } from '../../hooks/useUser';
import { IdentityCard } from './IdentityCard';
import { LanguageRow } from './LanguageRow';
import { OrganizerLinks } from './OrganizerLinks';
import { SignOutRow } from './SignOutRow';
import { ThemePicker } from './ThemePicker';

export function AccountScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role, profile } = useUser();

  return (
    <Screen header={<ScreenHeader title={t('common.account')} leading="back" />}>
      <ScrollContent>
        <IdentityCard />
        {profile && (
          <RowGroup>
            <ListRow
              icon="edit"
              title={t('account.editProfile')}
              onPress={() => navigation.navigate('ProfileEdit')}
            />
            <ListRow
              icon="buildings"
              title={t('boothScan.shared.title')}
              onPress={() => navigation.navigate('SharedProfiles')}
            />
            <ListRow
              icon="block"
              title={t('chat.blockedCompanies.title')}
              onPress={() => navigation.navigate('BlockedCompanies')}
            />
          </RowGroup>
        )}

        <SectionTitle title={t('account.settings')} />
        <RowGroup>
          <ListRow
            icon="bell"
            title={t('notifications.settings.title')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <ListRow
            icon="passkey"
            title={t('passkeys.title')}
            subtitle={t('passkeys.summary')}
            onPress={() => navigation.navigate('Passkeys')}
          />
          <LanguageRow />
        </RowGroup>

        <SectionTitle title={t('account.theme.title')} />
        <ThemePicker />

        <SectionTitle title={t('account.organizer.title')} />
        <OrganizerLinks />

        <RowGroup>
          <SignOutRow />
          {role === 'seeker' && (
            <ListRow
              icon="userRemove"
              tone="danger"
              title={t('account.deletion.title')}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          )}
        </RowGroup>
        <Text variant="caption" color="secondary" className="pt-1 text-center">
          {t('account.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
