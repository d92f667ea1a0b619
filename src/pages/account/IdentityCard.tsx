import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Decoration } from '../../components/Decoration';
import { FeaturedCard } from '../../components/FeaturedCard';
import { Text } from '../../components/Text';
import { getMonogram } from '../../domain/monogram';
import { useUser, useUserName } from '../../hooks/useUser';

export function IdentityCard() {
  const { t } = useTranslation();
  const { role, email, companyName } = useUser();
  const name = useUserName();
  const hasName = name !== email;

  return (
    <FeaturedCard tone="primary">
      <View className="flex-row items-center gap-4">
        <Decoration>
          <View
            aria-hidden
            className="h-16 w-16 items-center justify-center rounded-full bg-black/25"
          >
            <Text variant="title" color="white" allowFontScaling={false}>
              {getMonogram(name)}
            </Text>
          </View>
        </Decoration>
        <View className="flex-1 gap-0.5">
          <Text variant={hasName ? 'heading' : 'label'} color="white">
            {name}
          </Text>
          {hasName && (
            <Text variant="caption" color="white">
              {email}
            </Text>
          )}
          {role !== 'seeker' && (
            <View className="mt-1.5 flex-row flex-wrap gap-1.5">
              <Badge tone="overlay" label={t(`account.roles.${role}`)} />
              {companyName !== null && <Badge tone="overlay" label={companyName} />}
            </View>
          )}
        </View>
      </View>
    </FeaturedCard>
  );
}
