import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { getTitleLength, MAX_TITLE_LENGTH } from '@/domain/goals/goals';
import { useFormatters } from '@/hooks/useAppStore';

type GoalTitleFieldProps = Omit<TextFieldProps, 'label' | 'detail'> & { value: string };

/** Sets no `maxLength`: that counts UTF-16 units, and would silently truncate pasted text. */
export function GoalTitleField(props: GoalTitleFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <TextField
      label={t('goals.titleLabel')}
      detail={t('goals.titleLength', {
        length: formatNumber(getTitleLength(props.value)),
        maxLength: formatNumber(MAX_TITLE_LENGTH),
      })}
      placeholder={t('goals.titlePlaceholder')}
      autoCapitalize="sentences"
      returnKeyType="done"
      {...props}
    />
  );
}
