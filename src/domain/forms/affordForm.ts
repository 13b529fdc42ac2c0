// Afford holds a Debt form's fields, so that "Save as debt" hands over exactly the plan that was tested.
import { type Proposal, startingOn } from '../afford/proposal';
import { type Day, daysBetween, isDay, plusDays } from '../dates/day';
import type { Interval } from '../dates/repeat';
import { buildSchedule, type Payment } from '../schedules/buildSchedule';
import { type DebtFields, readPlanDraft, withListed } from './debtForm';
import type { FormContext, Reading } from './fieldReader';
import { readEvenPlan, shapeFields } from './planForm';

/** The payments of a plan that is not an even split. */
function unevenPayments(fields: DebtFields, context: FormContext): Payment[] | null {
  const draft = readPlanDraft(fields, context).value;
  return draft && (draft.listed ?? (fields.kind === 'deferred_interest' ? buildSchedule(draft.terms) : null));
}

export function readProposal(fields: DebtFields, context: FormContext): Reading<DebtFields, Proposal> {
  const { value, errors } = (fields.kind === 'deferred_interest' ? readPlanDraft : readEvenPlan)(
    fields,
    context,
  );
  if (fields.firstDate < context.today)
    return { value: null, errors: { firstDate: 'beforeToday', ...errors } };
  const payments = value && (fields.listed || 'terms' in value) && unevenPayments(fields, context);
  if (payments) return { value: { payments }, errors };
  return { value: value && 'count' in value ? value : null, errors };
}

/** The same plan from another first date. Uneven payments, and a 0% deadline, all move by the same days. */
export function withFirstDate(fields: DebtFields, firstDate: Day, context: FormContext): DebtFields {
  const payments = isDay(firstDate) && unevenPayments(fields, context);
  if (!payments) return { ...fields, firstDate };
  const promoEndDate =
    fields.promoEndDate && plusDays(fields.promoEndDate, daysBetween(fields.firstDate, firstDate));
  return withListed({ ...fields, firstDate, promoEndDate }, startingOn(payments, firstDate), context);
}

interface Preset {
  count: number;
  interval: Interval;
  /** Days until the first payment, for a plan that does not start at the till. */
  waits?: number;
}

const PRESETS = {
  payIn4: { count: 4, interval: { days: 14 } },
  payIn3: { count: 3, interval: { months: 1 } },
  payIn30Days: { count: 1, interval: { days: 30 }, waits: 30 },
  months6: { count: 6, interval: { months: 1 } },
  months12: { count: 12, interval: { months: 1 } },
} satisfies Record<string, Preset>;

export type PresetName = keyof typeof PRESETS;
export const PRESET_NAMES = Object.keys(PRESETS) as PresetName[];

export function presetOf(fields: DebtFields, today: Day): PresetName | undefined {
  return PRESET_NAMES.find((name) => {
    const { count, interval, waits }: Preset = PRESETS[name];
    const shape = shapeFields(count, interval);
    const startsRight = !waits || fields.firstDate === plusDays(today, waits);
    return (
      startsRight &&
      shape.count === fields.count &&
      shape.every === fields.every &&
      shape.unit === fields.unit
    );
  });
}

/** The fields as an even split, with these values. */
const asEvenSplit = (fields: DebtFields, values: Partial<DebtFields>): DebtFields => ({
  ...fields,
  kind: fields.kind === 'deferred_interest' ? 'payment_plan' : fields.kind,
  promoEndDate: '',
  listed: null,
  ...values,
});

export function withPreset(fields: DebtFields, name: PresetName, today: Day): DebtFields {
  const { count, interval, waits }: Preset = PRESETS[name];
  const chosenDate = presetOf(fields, today) === 'payIn30Days' ? today : fields.firstDate;
  return asEvenSplit(fields, {
    ...shapeFields(count, interval),
    firstDate: waits ? plusDays(today, waits) : chosenDate,
  });
}
