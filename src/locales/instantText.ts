import { format } from 'date-fns/format';
import type { Instant } from '../domain/dates/instant';

/** 1 Mar 2027, 08:15, in this phone's time zone. */
export const instantText = (instant: Instant): string => format(new Date(instant), 'd MMM yyyy, HH:mm');
