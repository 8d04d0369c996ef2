import 'dayjs/locale/ru';
import dayjs, { type Dayjs } from 'dayjs';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

type Instant = string | number | Date | Dayjs;

const RELATIVE_DAYS: Record<number, 'yesterday' | 'today' | 'tomorrow'> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

function getRelativeDay(instant: Instant) {
  return RELATIVE_DAYS[dayjs(instant).startOf('day').diff(dayjs().startOf('day'), 'day')];
}

function capitalize(text: string) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function createDateFormat(t: TFunction, language: string) {
  const formatInstant = (instant: Instant, pattern: string) =>
    dayjs(instant).locale(language).format(pattern);
  const formatTime = (instant: Instant) => formatInstant(instant, 'HH:mm');

  function formatDayName(instant: Instant, pattern: string) {
    const relativeDay = getRelativeDay(instant);
    return relativeDay ? t(`dates.${relativeDay}`) : formatInstant(instant, pattern);
  }

  const formatDay = (instant: Instant) => capitalize(formatDayName(instant, t('dates.dayPattern')));

  const formatInlineDay = (instant: Instant) => formatDayName(instant, 'D MMMM');

  return {
    /** `14:05` */
    formatTime,
    /** `14:05:20` */
    formatTimeWithSeconds: (instant: Instant) => formatInstant(instant, 'HH:mm:ss'),
    /** `14:05` today, and `7 Jan` on any other day */
    formatTimeOrDate: (instant: Instant) =>
      getRelativeDay(instant) === 'today'
        ? formatTime(instant)
        : formatInstant(instant, 'D\u00a0MMM'),
    /** `Today` or `Thu 7 Jan` */
    formatDay,
    /** `Today` or `Thu 7` */
    formatShortDay: (instant: Instant) =>
      capitalize(formatDayName(instant, t('dates.shortDayPattern'))),
    /** `Sat 9 Jan, 13:00` */
    formatDateTime: (instant: Instant) =>
      `${capitalize(formatInstant(instant, t('dates.dayPattern')))}, ${formatTime(instant)}`,
    /** `Today, 13:47` or `Thu 7 Jan, 13:47` */
    formatRelativeDateTime: (instant: Instant) => `${formatDay(instant)}, ${formatTime(instant)}`,
    /** For the middle of a sentence: `today` or `7 January` */
    formatInlineDay,
    /** For the middle of a sentence: `today at 13:47` or `7 January at 13:47` */
    formatInlineDateTime: (instant: Instant) =>
      t('dates.dayAtTime', { day: formatInlineDay(instant), time: formatTime(instant) }),
  };
}

/** Returns formatters for the current language and the phone's time zone. */
export function useDateFormat() {
  const { t, i18n } = useTranslation();
  return useMemo(() => createDateFormat(t, i18n.language), [t, i18n.language]);
}
