import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';

import type { ShareCardProps } from '@/components/share/CardFrame';
import { CardPreview } from '@/components/share/CardPreview';
import { ExportControls } from '@/components/share/ExportControls';
import { ProgressCard } from '@/components/share/ProgressCard';
import { ReviewCard } from '@/components/share/ReviewCard';
import { EmptyMessage } from '@/components/stats/EmptyMessage';
import { ReadFailureNotice } from '@/components/stats/ReadFailureNotice';
import { WeekButtons } from '@/components/stats/WeekButtons';
import { AppText } from '@/components/ui/AppText';
import { XIcon } from '@/components/ui/icons';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentedPicker } from '@/components/ui/SegmentedPicker';
import { TitleBar } from '@/components/ui/TitleBar';
import { buildRemark } from '@/domain/characters/remark';
import { dropLastWeek, getNearestWeekStart } from '@/domain/progress/weekChart';
import { addDays, DAYS_PER_WEEK } from '@/domain/time/localDate';
import { useFormatters } from '@/hooks/useAppStore';
import { useCardExport } from '@/hooks/useCardExport';
import { useScript } from '@/hooks/useCharacter';
import { useCharacterLine } from '@/hooks/useCharacterLine';
import { useFocusedDayCount } from '@/hooks/useProgress';
import { useWeeklyReview, useWeekRange } from '@/hooks/useWeeks';
import { CARD_WIDTH_PX } from '@/services/cardExporter/cardExporter';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';

import type { RootParams } from '../navigation/routes';

const CARD_KINDS = ['progress', 'review'] as const;
/** The lines of `progressCard` count the days in the plural. */
const MIN_PROGRESS_LINE_DAYS = 2;

export function ShareScreen({
  navigation,
  route: { params },
}: NativeStackScreenProps<RootParams, 'Share'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const { onCardLoad, ...cardExport } = useCardExport();
  const [kind, setKind] = useState<(typeof CARD_KINDS)[number]>(params ? 'review' : 'progress');

  const range = useWeekRange();
  const [weekDate, setWeekDate] = useState(params?.weekStart ?? range.lastWeekStart);
  const reviewRange = kind === 'review' ? dropLastWeek(range) : null;
  const { review, read } = useWeeklyReview(reviewRange && getNearestWeekStart(reviewRange, weekDate));
  const hasCard = kind === 'progress' || review !== null;

  // The line is chosen here, so that the preview and the captured copy have the same one.
  const focusedDays = useFocusedDayCount();
  const progressMoment = focusedDays < MIN_PROGRESS_LINE_DAYS ? 'emptyCard' : 'progressCard';
  const remark = buildRemark(useScript(), review?.verdict ?? progressMoment, {
    focusedDays: formatNumber(focusedDays),
  });
  const { line } = useCharacterLine({ ...remark, occasion: review?.weekStart });

  function renderCard(width: number, onLoad?: ShareCardProps['onLoad']): ReactElement {
    const props = { width, line, mood: remark.mood, onLoad };
    return review === null ? <ProgressCard {...props} /> : <ReviewCard {...props} review={review} />;
  }

  const header = (
    <TitleBar title={t('share.title')}>
      <RoundButton
        kind="floating"
        glyph={XIcon}
        label={t('common.close')}
        onPress={() => navigation.goBack()}
      />
    </TitleBar>
  );

  const privacyNote = (
    <AppText variant="detail" color="mutedText" isCentered>
      {t('share.privacy')}
    </AppText>
  );

  return (
    <View style={styles.container}>
      {/* The captured copy has the image's size in pixels. The opaque screen covers it. */}
      {onCardLoad !== null && read.status !== 'loading' && (
        <View key={review?.weekStart} aria-hidden style={styles.capturedCard}>
          {renderCard(CARD_WIDTH_PX / PixelRatio.get(), onCardLoad)}
        </View>
      )}
      <Screen header={header} footer={hasCard ? <ExportControls {...cardExport} /> : undefined}>
        <SegmentedPicker
          label={t('share.kindLabel')}
          options={CARD_KINDS.map((value) => ({ value, title: t(`share.kinds.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
        <View style={styles.content}>
          {hasCard ? (
            <>
              <CardPreview renderCard={renderCard} />
              <View style={styles.caption}>
                {reviewRange && review ? (
                  <WeekButtons range={reviewRange} weekStart={review.weekStart} onChange={setWeekDate}>
                    {privacyNote}
                  </WeekButtons>
                ) : (
                  privacyNote
                )}
              </View>
              <ReadFailureNotice read={read} message={t('share.review.readFailed')} />
            </>
          ) : (
            <EmptyMessage
              title={t('share.review.emptyTitle')}
              message={t('share.review.emptyMessage', {
                date: formatDate(addDays(range.lastWeekStart, DAYS_PER_WEEK), 'short'),
              })}
            />
          )}
        </View>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  capturedCard: { position: 'absolute' },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm },
  // As tall as the week buttons, so that both cards have the same position.
  caption: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
