import { stringify } from 'csv-stringify/sync';
import { memoize, sortBy } from 'es-toolkit';
import { nameFor, type Reader } from '../../../domain/bookingSummary';
import type { PaymentKind } from '../../../domain/model/payments';
import type { Person } from '../../../domain/model/people';
import { plainAmount } from '../../../domain/money';
import type { Category } from '../../../domain/roles';
import type { ExportedCharge } from './exports';

const utc = (epochMs: number | null) =>
  epochMs === null ? '' : new Date(epochMs).toISOString().slice(0, 16).replace('T', ' ');

/** One row for each charge, oldest first. `people` holds everyone whom the charges name. */
export function paymentsCsv(charges: ExportedCharge[], people: Person[], reader: Reader): string {
  const { t } = reader;
  const names = new Map(people.map(person => [person.id, nameFor(reader, person)]));
  // Translating each cell would take most of a large export's time.
  const translateCategory = memoize((category: Category) => t(`common.categories.${category}`));
  const translateKind = memoize((kind: PaymentKind) => t(`payments.kinds.${kind}`));
  const columns: [heading: string, cell: (charge: ExportedCharge) => string | undefined][] = [
    [t('payments.files.paidAt'), ({ chargedAt }) => utc(chargedAt)],
    [t('payments.facts.event'), ({ eventTitle }) => eventTitle],
    [t('payments.facts.service'), ({ category }) => translateCategory(category)],
    [t('payments.facts.organizer'), ({ ownerId }) => names.get(ownerId)],
    [t('payments.facts.provider'), ({ providerId }) => names.get(providerId)],
    [t('payments.facts.payment'), ({ kind }) => translateKind(kind)],
    [t('common.currency.label'), ({ currency }) => currency],
    [t('payments.figures.paid'), ({ amount, currency }) => plainAmount(amount, currency)],
    [
      t('payments.figures.refunded'),
      ({ refundedAt, amount, currency }) => plainAmount(refundedAt === null ? 0 : amount, currency),
    ],
    [t('payments.files.refundedAt'), ({ refundedAt }) => utc(refundedAt)],
    [t('payments.facts.reference'), ({ providerRef }) => providerRef],
  ];
  const rows = sortBy(charges, ['chargedAt']).map(charge =>
    columns.map(([, cell]) => cell(charge)),
  );
  return stringify([columns.map(([heading]) => heading), ...rows], {
    // Excel takes a file for UTF-8 only when it starts with a byte order mark.
    bom: true,
    escape_formulas: true,
    // Some spreadsheets also split on these, which would let a formula start in mid-text.
    quoted_match: /[;\t\r\n]/,
    record_delimiter: 'windows',
  });
}
