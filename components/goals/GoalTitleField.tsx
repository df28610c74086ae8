import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { MAX_TITLE_LENGTH, parseTitle } from '@/domain/goals/title';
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
        length: formatNumber(parseTitle(props.value).length),
        maxLength: formatNumber(MAX_TITLE_LENGTH),
      })}
      placeholder={t('goals.titlePlaceholder')}
      autoCapitalize="sentences"
      returnKeyType="done"
      {...props}
    />
  );
}
