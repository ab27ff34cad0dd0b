import type { BookingRule } from '../../../model/flex';
import type { CallDetail } from '../../../model/schedule';
import type { FeedCallDetail, Reading } from '../feed';
import { readExtraRows } from '../tables';
import type { OnDemandTables } from './on-demand';

const BookingType = { realTime: 0, sameDay: 1, priorDays: 2 } as const;
const MAX_NOTICE_DAYS = 366;

/** The earliest time to book is not kept: a journey can be planned before its booking opens. */
export async function readBookingRules(reading: Reading, tables: OnDemandTables): Promise<Map<string, BookingRule>> {
  const rules = new Map<string, BookingRule>();
  await readExtraRows(reading, 'booking_rules.txt', (table) => {
    const id = table.column('booking_rule_id');
    const type = table.column('booking_type');
    const notice = table.optionalColumn('prior_notice_duration_min');
    const lastDay = table.optionalColumn('prior_notice_last_day');
    const lastTime = table.optionalColumn('prior_notice_last_time');
    const serviceId = table.optionalColumn('prior_notice_service_id');
    const phone = table.optionalColumn('phone_number');

    const deadline = (): BookingRule['deadline'] => {
      const countedDays = serviceId.isBlank() ? null : tables.serviceIndex(serviceId.text());
      if (countedDays === undefined) throw serviceId.invalid('in calendar.txt or calendar_dates.txt');
      return { daysBefore: lastDay.integer(MAX_NOTICE_DAYS), timeSec: lastTime.time(), countedDays };
    };
    return () => {
      const kind = type.integer(BookingType.priorDays);
      rules.set(id.newId(rules), {
        noticeMin: kind === BookingType.sameDay || !notice.isBlank() ? notice.integer() : 0,
        deadline: kind === BookingType.priorDays || !lastDay.isBlank() ? deadline() : null,
        phone: phone.label() || null,
      });
    };
  });
  return rules;
}

export function callDetailOf(detail: FeedCallDetail, rules: ReadonlyMap<string, BookingRule>): CallDetail {
  return {
    headsign: detail.headsign || null,
    pickupRule: rules.get(detail.pickupRuleId) ?? null,
    dropOffRule: rules.get(detail.dropOffRuleId) ?? null,
  };
}
