import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isTitleTaken } from '@/domain/goals/goals';
import { MAX_TITLE_LENGTH, parseTitle } from '@/domain/goals/title';

import { useFormatters, useStoreState } from './useAppStore';

interface TitleValidation {
  error: string | null;
  /** Returns the normalized title, or null and shows the reason. */
  validateTitle(): string | null;
  clearError(): void;
}

/** A title that is too long or taken is reported while typing; an empty one only after `validateTitle`. */
export function useTitleValidation(input: string, renamedGoalId?: string): TitleValidation {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const goals = useStoreState((state) => state.goalList.goals);
  const result = parseTitle(input);
  const isTaken =
    result.status === 'valid' &&
    renamedGoalId !== undefined &&
    isTitleTaken(goals, renamedGoalId, result.title);

  function getError(): string | null {
    if (isTaken) return t('goals.titleTaken');
    if (result.status === 'tooLong') {
      return t('goals.titleTooLong', {
        length: formatNumber(result.length),
        maxLength: formatNumber(MAX_TITLE_LENGTH),
      });
    }
    return result.status === 'empty' && isSubmitted ? t('goals.titleEmpty') : null;
  }

  return {
    error: getError(),
    validateTitle() {
      setIsSubmitted(result.status !== 'valid');
      return result.status === 'valid' && !isTaken ? result.title : null;
    },
    clearError: () => setIsSubmitted(false),
  };
}
