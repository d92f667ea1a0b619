import type { Schemas } from '../../api/types';
import type { IconName } from '../../theme/icons';
import type { Tone } from '../../theme/tokens';

export const STATUS_APPEARANCES: Record<
  Schemas['CandidateStatus'],
  { tone: Tone; icon: IconName }
> = {
  new: { tone: 'warning', icon: 'bell' },
  shortlisted: { tone: 'success', icon: 'star' },
  contacted: { tone: 'teal', icon: 'message' },
  declined: { tone: 'neutral', icon: 'closeCircle' },
};
