import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_TITLE_LENGTH, parseTitle } from '@/domain/goals/goals';

import { useFormatters } from './useAppStore';

interface TitleValidation {
  error: string | null;
  /** Returns the normalized title, or null and shows the reason. */
  validateTitle(): string | null;
}

/** A title that is too long is reported while typing; an empty one only after `validateTitle`. */
export function useTitleValidation(input: string): TitleValidation {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = parseTitle(input);

  function getError(): string | null {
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
      return result.status === 'valid' ? result.title : null;
    },
  };
}
