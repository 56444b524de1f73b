import type { Category, Role } from '../../domain/roles';

export interface Character {
  role: Role;
  name: string;
  town: string;
  bio: string;
  service?: { category: Category; radiusKm: number; fromDollars: number; tags: string[] };
  album?: string;
}

const offers = (category: Category, radiusKm: number, fromDollars: number, ...tags: string[]) => ({
  category,
  radiusKm,
  fromDollars,
  tags,
});

/** Invented people and businesses around Austin, Texas, by the first part of their e-mail. */
export const CAST = {
  owner: {
    role: 'owner',
    name: 'Maya Okafor',
    town: 'Austin',
    bio: 'Getting married this year, and the one who organizes every family party.',
  },
  planner: {
    role: 'planner',
    name: 'Elena Brandt',
    town: 'Austin',
    bio: 'Twelve years of launches, galas and weddings across the Hill Country.',
    service: offers('planning', 80, 900, 'Weddings', 'Corporate', 'Day-of coordination'),
  },
  performer: {
    role: 'performer',
    name: 'The Velvet Armadillos',
    town: 'Austin',
    bio: 'A five-piece soul and swing band. We bring our own sound and learn your first dance.',
    service: offers('performance', 120, 800, 'Soul', 'Swing', 'Live band'),
    album: 'On stage',
  },
  vendor: {
    role: 'vendor',
    name: 'Wildstem Florals',
    town: 'Round Rock',
    bio: 'Seasonal flowers from Texas farms: arches, tables and everything in between.',
    service: offers('decor', 60, 300, 'Flowers', 'Arches', 'Tablescapes'),
    album: 'Weddings',
  },
  venue: {
    role: 'venue',
    name: 'Pecan Hollow Barn',
    town: 'Dripping Springs',
    bio: 'A restored barn on nine acres for up to 220 guests, with a kitchen and parking.',
    service: offers('venue', 70, 1500, 'Barn', 'Outdoor', 'Step-free'),
    album: 'The grounds',
  },
  influencer: {
    role: 'influencer',
    name: 'Theo Nakamura',
    town: 'Austin',
    bio: 'I tell Austin where to go this weekend, in reels and a Thursday newsletter.',
    service: offers('promotion', 100, 200, 'Reels', 'Newsletter', 'Nightlife'),
  },
  seeker: {
    role: 'seeker',
    name: 'Priya Raman',
    town: 'Austin',
    bio: 'New in town. Here for live music.',
  },
  dj: {
    role: 'performer',
    name: 'DJ Marisol',
    town: 'Pflugerville',
    bio: 'Cumbia to house, in English and Spanish. Lights included.',
    service: offers('performance', 80, 450, 'DJ', 'Latin', 'Bilingual MC'),
  },
  strings: {
    role: 'performer',
    name: 'Barton String Trio',
    town: 'Cedar Park',
    bio: 'Violin, viola and cello for ceremonies and dinners.',
    service: offers('performance', 70, 600, 'Classical', 'Ceremony'),
  },
  caterer: {
    role: 'vendor',
    name: 'Smoke & Masa',
    town: 'Buda',
    bio: 'Brisket tacos from the truck, or a full buffet with servers.',
    service: offers('catering', 60, 600, 'BBQ', 'Tacos', 'Vegan options'),
  },
  lights: {
    role: 'vendor',
    name: 'Moontower Sound & Light',
    town: 'Austin',
    bio: 'Stages, sound and festoon lighting, delivered and run by our crew.',
    service: offers('equipment', 90, 350, 'PA', 'Lighting', 'Staging'),
  },
} satisfies Record<string, Character> & Record<Role, Character>;

export type Login = keyof typeof CAST;
