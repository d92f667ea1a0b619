import { useMutation } from '@tanstack/react-query';
import { ScrollView, View } from 'react-native';
import { Button } from '../../src/components/Button';
import { ListRow, RowGroup } from '../../src/components/ListRow';
import { SectionTitle } from '../../src/components/SectionTitle';
import { SwitchRow } from '../../src/components/SwitchRow';
import { Text } from '../../src/components/Text';
import type { Services } from '../../src/services/services';
import { useStoreValue } from '../../src/services/store';
import type { DevEnvironment } from '../environment';
import { fetchDevRoute, signInAs, useDevRoute, type CaughtMail } from './devApi';
import { ScannableCodes } from './ScannableCodes';

const TEST_LOGINS = {
  Seeker: 'seeker@example.test',
  Staff: 'staff@example.test',
  Recruiter: 'recruiter@example.test',
};

interface RecordedPush {
  category: string;
  payload: { title: string; body: string };
}

export interface DevMenuProps {
  environment: DevEnvironment;
  services: Services;
}

function Switches({ environment: { apiUrl, isOffline } }: Pick<DevMenuProps, 'environment'>) {
  const url = `${apiUrl}/dev/gift-provider`;
  const giftProvider = useDevRoute<{ isFailing: boolean }>(url);

  async function setGiftProviderFailure(isFailing: boolean): Promise<void> {
    await fetchDevRoute(url, { method: 'PUT', body: JSON.stringify({ isFailing }) });
    await giftProvider.refetch();
  }

  return (
    <RowGroup>
      <SwitchRow title="Offline" isOn={useStoreValue(isOffline)} onChange={isOffline.setValue} />
      <SwitchRow
        title="Gift provider fails"
        isOn={giftProvider.data?.isFailing ?? false}
        onChange={setGiftProviderFailure}
      />
    </RowGroup>
  );
}

function RecentItems({
  title,
  rows,
}: {
  title: string;
  rows?: { title: string; subtitle: string }[];
}) {
  return (
    <>
      <SectionTitle title={title} detail={String(rows?.length ?? 0)} />
      {rows && rows.length > 0 && (
        <RowGroup>
          {rows.slice(0, 3).map((row, index) => (
            <ListRow key={index} {...row} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

export function DevMenu({ environment, services, onAction }: DevMenuProps & { onAction(): void }) {
  const { apiUrl, cameraStandIn } = environment;
  const mails = useDevRoute<{ items: CaughtMail[] }>(`${apiUrl}/dev/mailbox`).data?.items;
  const pushes = useDevRoute<{ items: RecordedPush[] }>(`${apiUrl}/dev/pushes`).data?.items;
  const signIn = useMutation({
    mutationFn: (email: string) => signInAs(services, apiUrl, email),
    networkMode: 'always',
    onSuccess: onAction,
  });

  return (
    <ScrollView contentContainerStyle={{ gap: 10 }}>
      <SectionTitle title="Sign in as" />
      <View className="flex-row gap-2">
        {Object.entries(TEST_LOGINS).map(([label, email]) => (
          <Button
            key={email}
            label={label}
            isCompact
            isDisabled={signIn.isPending}
            containerClassName="flex-1"
            onPress={() => signIn.mutate(email)}
          />
        ))}
      </View>
      {signIn.error && <Text color="danger">{signIn.error.message}</Text>}
      {cameraStandIn && <ScannableCodes apiUrl={apiUrl} camera={cameraStandIn} onScan={onAction} />}
      <SectionTitle title="Faults" />
      <Switches environment={environment} />
      <RecentItems
        title="Caught mail"
        rows={mails?.map(({ to, text }) => ({ title: to, subtitle: text }))}
      />
      <RecentItems
        title="Recorded pushes"
        rows={pushes?.map(({ category, payload }) => ({
          title: payload.title,
          subtitle: `${category} · ${payload.body}`,
        }))}
      />
    </ScrollView>
  );
}
