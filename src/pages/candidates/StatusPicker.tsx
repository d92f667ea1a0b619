import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ENUM_VALUES } from '../../api/constraints';
import type { Schemas } from '../../api/types';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { Touchable } from '../../components/Touchable';
import { useFailureMessage } from '../../hooks/useFailureMessage';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useServices } from '../../services/services';
import { STATUS_APPEARANCES } from './statusAppearance';
import { useCacheCandidate } from './useCandidates';

/** Shows a chosen status at once, and returns to the stored one if saving fails. */
export function StatusPicker({ candidate }: { candidate: Schemas['Candidate'] }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { api } = useServices();
  const getFailureMessage = useFailureMessage();
  const { interviewId } = candidate;
  const mutation = api.useMutation('put', '/candidates/{interviewId}/status', {
    // Mutations of one scope run in order, so the last choice is the one that is stored.
    scope: { id: interviewId },
    onSuccess: useCacheCandidate(),
    onError: (error) => showToast(getFailureMessage(error), 'error'),
  });
  const selectedStatus = mutation.isPending ? mutation.variables.body.status : candidate.status;

  return (
    <View
      role="radiogroup"
      aria-label={t('candidates.detail.status')}
      className="flex-row flex-wrap justify-between gap-y-2"
    >
      {ENUM_VALUES.CandidateStatus.map((status) => {
        const isSelected = status === selectedStatus;
        const color = isSelected ? 'primary' : 'secondary';
        return (
          <Touchable
            key={status}
            isStretched
            role="radio"
            aria-checked={isSelected}
            onPress={() => mutation.mutate({ params: { path: { interviewId } }, body: { status } })}
            containerClassName={isLargeText ? 'w-full' : 'min-w-[48.5%]'}
            className={`min-h-[44px] flex-row items-center gap-2 rounded-chip border px-3 py-2 ${isSelected ? 'border-primary bg-primary-tint' : 'border-field bg-field'}`}
          >
            <Icon
              name={STATUS_APPEARANCES[status].icon}
              size={18}
              color={color}
              isFilled={isSelected}
            />
            <Text variant="captionBold" color={color}>
              {t(`candidates.statuses.${status}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
