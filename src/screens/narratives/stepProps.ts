import type { ReactNode } from 'react';

import type { NarrativeDraft } from '../../domain/narratives/draft';
import type { UpdateDraft } from '../../hooks/useNarrativeDrafts';

export interface DraftProps {
  draft: NarrativeDraft;
  updateDraft: UpdateDraft;
}

export interface EditingStepProps extends DraftProps {
  header: ReactNode;
  /** Switches between the notes and the narrative, once there is one. */
  stepPicker: ReactNode;
  onReview: () => void;
}
