import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TargetIcon } from '@/components/ui/icons';
import { SPACING } from '@/theme/layout';

/** A session's goal. `title` is null when the goal was deleted. */
export function GoalHeading({ title }: { title: string | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Icon glyph={TargetIcon} color="primary" />
      <AppText variant="subheading" role="heading" numberOfLines={2}>
        {title ?? t('goals.deleted')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
