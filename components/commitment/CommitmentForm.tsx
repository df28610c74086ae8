import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RemarkBubble } from '@/components/character/CharacterBubble';
import { DeliveryNotice } from '@/components/notifications/DeliveryNotice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ClockIcon, XIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { OptionTile, OptionTileRow } from '@/components/ui/OptionTile';
import { SectionNote } from '@/components/ui/Section';
import { buildRemark } from '@/domain/characters/remark';
import {
  type CommitmentOption,
  findDueAtError,
  getLatestDueAt,
  listCommitmentOptions,
  resolveTimeToday,
} from '@/domain/nudges/commitmentTimes';
import { parseTimeOfDay, type TimeOfDay, toTimeOfDay } from '@/domain/time/timeOfDay';
import { getLocalTime } from '@/domain/time/timeZone';
import { useActions, useFormatters, useServices } from '@/hooks/useAppStore';
import { useCurrentDay } from '@/hooks/useCalendar';
import { useScript } from '@/hooks/useCharacter';
import { usePendingCommitment } from '@/hooks/useCommitment';

import { CommitmentRecord } from './CommitmentRecord';
import { MuteRow } from './MuteRow';

/** Holds no instant, so that it follows the clock and the date while the sheet is open. */
interface Selection {
  optionName?: CommitmentOption['name'];
  time?: TimeOfDay;
}

export function CommitmentForm({ onDone }: { onDone(): void }): ReactElement {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const { makeCommitment, withdrawCommitment } = useActions();
  const formatters = useFormatters();
  const day = useCurrentDay();
  const commitment = usePendingCommitment();
  const remark = buildRemark(useScript(), 'commitmentRequest');
  const [selection, setSelection] = useState<Selection>({ optionName: 'quarterHour' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const formatTime = (instant: Date): string => formatters.formatTime(instant, day.timeZone);
  const options = listCommitmentOptions(day);
  const latestDueAt = getLatestDueAt(day);
  const hasTimeLeft = latestDueAt > day.now;
  const selectedOption = options.find(({ name }) => name === selection.optionName);
  const dueAt =
    selection.time === undefined
      ? (selectedOption?.dueAt ?? latestDueAt)
      : resolveTimeToday(parseTimeOfDay(selection.time), day);
  const error = findDueAtError(dueAt, day);

  function selectTime(time: TimeOfDay): void {
    setIsPickerOpen(false);
    setSelection({ time });
  }

  function confirmCommitment(): void {
    makeCommitment(dueAt);
    onDone();
  }

  function withdrawAndClose(): void {
    withdrawCommitment();
    onDone();
  }

  return (
    <>
      <AppText variant="heading" role="heading">
        {t('commitment.title')}
      </AppText>
      {hasTimeLeft ? (
        <RemarkBubble remark={remark} />
      ) : (
        <AppText color="secondaryText">{t('commitment.noTimeLeft')}</AppText>
      )}
      <DeliveryNotice
        kind="nudge"
        messages={{ off: t('commitment.notificationsOff'), failed: t('settings.nextNudge.failed') }}
      />
      {options.length > 0 && (
        <OptionTileRow>
          {options.map((option) => (
            <OptionTile
              key={option.name}
              label={t(`commitment.options.${option.name}.label`)}
              hint={formatTime(option.dueAt)}
              title={t(`commitment.options.${option.name}.title`)}
              detail={formatTime(option.dueAt)}
              isSelected={option === selectedOption}
              onPress={() => setSelection({ optionName: option.name })}
            />
          ))}
        </OptionTileRow>
      )}
      <ListCard>
        {hasTimeLeft && (
          <ListRow
            glyph={ClockIcon}
            label={t('commitment.anotherTime')}
            value={selectedOption === undefined ? formatTime(dueAt) : undefined}
            valueColor={error === null ? 'primary' : 'error'}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
        {commitment?.isDue === false && (
          <ListRow
            glyph={XIcon}
            label={t('commitment.withdraw')}
            value={commitment.time}
            hasCaret={false}
            onPress={withdrawAndClose}
          />
        )}
        <MuteRow onChange={onDone} />
      </ListCard>
      {commitment?.isDue ? (
        <SectionNote text={t('commitment.breaksDue', { time: commitment.time })} />
      ) : (
        <CommitmentRecord />
      )}
      {hasTimeLeft && error !== null && (
        <Notice
          kind="error"
          message={t(`commitment.errors.${error}`, {
            time: formatTime(dueAt),
            latestTime: formatTime(latestDueAt),
          })}
        />
      )}
      {hasTimeLeft && (
        <Button
          label={t('commitment.confirm', { time: formatTime(dueAt) })}
          isDisabled={error !== null}
          onPress={confirmCommitment}
        />
      )}
      {isPickerOpen && (
        <TimePicker
          title={t('commitment.pickerTitle')}
          initialTime={toTimeOfDay(getLocalTime(dueAt, day.timeZone).minuteOfDay)}
          onConfirm={selectTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
