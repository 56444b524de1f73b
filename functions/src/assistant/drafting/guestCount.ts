import { sumBy } from 'es-toolkit';
import { EVENT_LIMITS } from '../../../../domain/actions/events';
import { matchAny } from '../text';
import type { NumberToken } from './numbers';

const ALL_GUESTS = matchAny(`guests?, people, persons?, ppl, pax, attendees?, participants?, heads,
  folks, visitors, delegates, invitees, of us, attending, coming, invited, seats, invitad[oa]s,
  personas, asistentes, comensales, participantes`);
const SOME_GUESTS = matchAny(`adults, kids, children, teens, teenagers, toddlers, girls, boys, guys,
  women, men, ladies, friends, mates, relatives, family, cousins, neighbou?rs, classmates, students,
  teachers, parents, employees, staff, colleagues, co ?workers, clients, members, runners, players,
  fans, adult[oa]s, nin[oa]s, chic[oa]s, amig[oa]s, familiares, vecinos, alumnos, estudiantes,
  emplead[oa]s, companer[oa]s, clientes, corredores`);
const QUALIFIER = matchAny(`or so, ish, odd, of, my, our, her, his, close, closest, best, little,
  young, hungry, expected, invited, total, vip, wedding, de, mis, nuestros`);
const APPROXIMATION = matchAny(`about, around, roughly, approx, approximately, maybe, up to, some,
  over, nearly, a, unos, unas, aproximadamente, como, hasta`);

const TOTAL_SUFFIX = new RegExp(`^ (?:${QUALIFIER} )*${ALL_GUESTS}(?!:)`);
const SUBGROUP_SUFFIX = new RegExp(`^ (?:${QUALIFIER} )*${SOME_GUESTS}`);
const TOTAL_PREFIX = new RegExp(
  `(?:${ALL_GUESTS} ?[:=]|${matchAny('guest count, guest list, head ?count, attendance, aforo')}` +
    `(?::| is| of| to| de)?) ?(?:${APPROXIMATION} )?$`,
);
/** A number with no noun, as in "dinner for 12", needs both the prefix and the suffix. */
const IMPLICIT_PREFIX = new RegExp(
  `${matchAny('for, expecting, inviting, party of, group of, team of, para, somos, seremos')} ` +
    `(?:${APPROXIMATION} |~)?$`,
);
const IMPLICIT_SUFFIX = new RegExp(
  `^(?:$| ?[,.;:!?()–—-]| [$€£]?\\d| ${matchAny(`with, without, in, at, on, and, but, no, next, this,
    or so, ish, under, budget, max, we, i, con, sin, en, y, a, el, pero, presupuesto`)})`,
);

export const isYear = ({ value, isAbbreviated }: NumberToken) =>
  !isAbbreviated && value > 2000 && value < 2100;

/** Whether a noun or a label says that `token` counts people. */
export const isExplicitGuestCount = (token: NumberToken) =>
  isTotal(token) || SUBGROUP_SUFFIX.test(token.textAfter);

const isTotal = ({ textBefore, textAfter }: NumberToken) =>
  TOTAL_SUFFIX.test(textAfter) || TOTAL_PREFIX.test(textBefore);

export const isImplicitGuestCount = (token: NumberToken) =>
  IMPLICIT_PREFIX.test(token.textBefore) &&
  IMPLICIT_SUFFIX.test(token.textAfter) &&
  !isYear(token) &&
  !token.isAbbreviated;

/** Returns the stated total, else the sum of subgroups ("20 kids and 10 adults"), else null. */
export function findGuestCount(tokens: NumberToken[]): number | null {
  const subgroups = tokens.filter(token => SUBGROUP_SUFFIX.test(token.textAfter) && !isYear(token));
  const total = tokens.find(isTotal) ?? tokens.find(isImplicitGuestCount);
  const count = Math.max(
    total?.value ?? 0,
    sumBy(subgroups, ({ value }) => value),
  );
  return Number.isInteger(count) && count >= 1 && count <= EVENT_LIMITS.guests ? count : null;
}
