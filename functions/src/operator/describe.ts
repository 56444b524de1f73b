import type { Engagement } from '../../../domain/model/engagements';
import type { Person } from '../../../domain/model/people';
import { plainAmount } from '../../../domain/money';
import type { Report } from '../safety/reports';

/** People's words are quoted and escaped, so they can neither steer a terminal nor fake a line. */
const quoted = (text: string) => JSON.stringify(text).replace(/\p{Cc}/gu, '\uFFFD');
const named = (person: Person) => `${quoted(person.displayName)} (${person.id})`;

function entry(heading: string, at: number, facts: Record<string, string | null>): string {
  const lines = Object.entries(facts).flatMap(([label, fact]) =>
    fact ? `  ${label.padEnd(10)}${fact}` : [],
  );
  return [`${heading}, ${new Date(at).toUTCString()}`, ...lines].join('\n');
}

export const describeReport = (report: Report) =>
  entry(`Report ${report.id}`, report.createdAt, {
    About: `${report.target.kind} ${report.target.id}`,
    Author: report.authorId,
    Reporter: report.reporterId,
    Reason: report.reason,
    Note: report.note && quoted(report.note),
    Content: report.text && quoted(report.text),
    Picture: report.jpeg && `save it with: picture ${report.id} FILE`,
  });

export function describeProblem(engagement: Engagement): string {
  const { id, currency, problem, cancellation } = engagement;
  const money = (amount: number) => `${plainAmount(amount, currency)} ${currency}`;
  return entry(`Engagement ${id}`, problem!.reportedAt, {
    Event: quoted(engagement.event.title),
    Organizer: named(engagement.organizer),
    Provider: named(engagement.provider),
    Terms: engagement.terms && quoted(engagement.terms),
    Status: engagement.status,
    Reason: cancellation && `${cancellation.reason} ${quoted(cancellation.note)}`,
    Paid: `${money(engagement.paidAmount - engagement.refundedAmount)} of ${money(engagement.price)}`,
    Problem: `the ${problem!.by} says ${quoted(problem!.text)}`,
  });
}
