import type { Language } from '../../../../domain/model/people';
import type { ServiceId } from './services';

export interface EventKind {
  title: Record<Language, string>;
  /** The services that a draft has by default. */
  serviceIds: ServiceId[];
  /** Comma-separated words and phrases, in every language, that identify the kind. */
  terms: string;
}

/** In order of precedence: a "wedding anniversary party" is an anniversary. The last is the default. */
export const EVENT_KINDS: EventKind[] = [
  {
    title: { en: 'Bachelor or bachelorette party', es: 'Despedida de soltero o soltera' },
    serviceIds: ['venue', 'snacks', 'drinks', 'dj', 'transport'],
    terms: `bachelor, bachelorette, stag do, stag party, stag night, hen do, hen party,
      hen night, despedida de soltero, despedida de soltera`,
  },
  {
    title: { en: 'Bridal shower', es: 'Fiesta para la novia' },
    serviceIds: ['venue', 'snacks', 'cake', 'decor'],
    terms: 'bridal shower, wedding shower',
  },
  {
    title: { en: 'Baby shower', es: 'Baby shower' },
    serviceIds: ['venue', 'snacks', 'cake', 'decor'],
    terms: `baby shower, babyshower, gender reveal, revelación de género, revelación de sexo`,
  },
  {
    title: { en: 'Anniversary party', es: 'Aniversario' },
    serviceIds: ['venue', 'food', 'cake', 'music', 'flowers', 'photographer'],
    terms: 'anniversary, vow renewal, aniversario, bodas de oro, bodas de plata',
  },
  {
    title: { en: 'Engagement party', es: 'Fiesta de compromiso' },
    serviceIds: ['venue', 'snacks', 'drinks', 'music', 'flowers', 'photographer'],
    terms: `engagement party, engagement dinner, engagement celebration, got engaged,
      fiesta de compromiso, pedida`,
  },
  {
    title: { en: 'Rehearsal dinner', es: 'Preboda' },
    serviceIds: ['venue', 'food', 'drinks', 'flowers'],
    terms: 'rehearsal dinner, preboda',
  },
  {
    title: { en: 'Wedding', es: 'Boda' },
    serviceIds: ['venue', 'food', 'drinks', 'cake', 'dj', 'flowers', 'photographer', 'planner'],
    terms: `wedding, getting married, get married, marriage, marrying, tying the knot,
      elopement, nikah, boda, casamiento, matrimonio, nos casamos, me caso, se casa,
      casarnos, casarme`,
  },
  {
    title: { en: 'Quinceañera', es: 'Fiesta de quince años' },
    serviceIds: ['venue', 'food', 'cake', 'dj', 'decor', 'photographer'],
    terms: `quinceañera, quinceañero, quince años, quinces, xv, los 15 años, fiesta de 15 años`,
  },
  {
    title: { en: 'Bar or bat mitzvah', es: 'Bar o bat mitzvá' },
    serviceIds: ['venue', 'food', 'dj', 'decor', 'photographer'],
    terms: 'bar mitzvah, bat mitzvah, mitzvah, bar mitzvá, bat mitzvá',
  },
  {
    title: { en: 'Christening', es: 'Bautizo' },
    serviceIds: ['venue', 'food', 'cake', 'decor', 'photographer'],
    terms: 'christening, baptism, naming ceremony, bautizo, bautismo',
  },
  {
    title: { en: 'First communion', es: 'Primera comunión' },
    serviceIds: ['venue', 'food', 'cake', 'entertainment', 'decor', 'photographer'],
    terms: 'communion, comunión',
  },
  {
    title: { en: 'Memorial', es: 'Homenaje' },
    serviceIds: ['venue', 'snacks', 'flowers'],
    terms: 'funeral, memorial, a wake, celebration of life, velatorio, velorio, homenaje',
  },
  {
    title: { en: 'Graduation party', es: 'Fiesta de graduación' },
    serviceIds: ['venue', 'food', 'dj', 'decor', 'photographer'],
    terms: 'graduation, grad party, graduating, graduación, se gradúa',
  },
  {
    title: { en: 'School dance', es: 'Baile de fin de curso' },
    serviceIds: ['venue', 'snacks', 'dj', 'decor', 'photoBooth', 'security'],
    terms: 'prom, homecoming, school dance, fin de curso',
  },
  {
    title: { en: 'Retirement party', es: 'Fiesta de jubilación' },
    serviceIds: ['venue', 'food', 'drinks', 'music', 'decor'],
    terms: 'retirement, retiring, jubilación, se jubila',
  },
  {
    title: { en: 'Farewell party', es: 'Fiesta de despedida' },
    serviceIds: ['venue', 'snacks', 'drinks', 'music'],
    terms: 'farewell, going away, leaving do, leaving party, despedida',
  },
  {
    title: { en: "Children's party", es: 'Fiesta infantil' },
    serviceIds: ['venue', 'snacks', 'cake', 'entertainment', 'balloons'],
    terms: `kids party, kid party, kids birthday, childs birthday, childrens party,
      childrens birthday, toddler, first birthday, fiesta infantil, cumpleaños infantil,
      cumple infantil`,
  },
  {
    title: { en: 'Birthday party', es: 'Fiesta de cumpleaños' },
    serviceIds: ['venue', 'food', 'cake', 'music', 'decor'],
    terms: `birthday, bday, b day, sweet 16, sweet sixteen, is turning, im turning, turns,
      cumpleaños, cumple, cumplo`,
  },
  {
    title: { en: 'Fundraiser', es: 'Evento benéfico' },
    serviceIds: ['venue', 'food', 'host', 'sound', 'decor', 'promotion'],
    terms: `fundraiser, fundraising, charity, benefit dinner, auction, benéfico, benéfica,
      solidario, solidaria, recaudar, recaudación`,
  },
  {
    title: { en: 'Gala', es: 'Gala' },
    serviceIds: ['venue', 'food', 'drinks', 'band', 'audiovisual', 'decor', 'photographer'],
    terms: 'gala, award, black tie, masquerade, entrega de premios',
  },
  {
    title: { en: 'Launch event', es: 'Evento de lanzamiento' },
    serviceIds: ['venue', 'snacks', 'audiovisual', 'decor', 'promotion', 'photographer'],
    terms: `launch, press conference, lanzamiento, presentación de producto,
      presentación de un libro, rueda de prensa`,
  },
  {
    title: { en: 'Exhibition', es: 'Exposición' },
    serviceIds: ['venue', 'snacks', 'lighting', 'promotion'],
    terms: 'exhibition, art show, gallery opening, art opening, exposición',
  },
  {
    title: { en: 'Grand opening', es: 'Inauguración' },
    serviceIds: ['snacks', 'music', 'decor', 'promotion', 'photographer'],
    terms: `grand opening, store opening, shop opening, restaurant opening, opening party,
      ribbon cutting, inauguración`,
  },
  {
    title: { en: 'Conference', es: 'Congreso' },
    serviceIds: ['venue', 'food', 'audiovisual', 'planner', 'promotion', 'photographer'],
    terms: `conference, summit, convention, symposium, congress, hackathon, congreso,
      conferencia, convención, jornadas`,
  },
  {
    title: { en: 'Workshop', es: 'Taller' },
    serviceIds: ['venue', 'snacks', 'audiovisual'],
    terms: `workshop, seminar, training, lecture, masterclass, taller, seminario, formación`,
  },
  {
    title: { en: 'Networking event', es: 'Encuentro profesional' },
    serviceIds: ['venue', 'snacks', 'drinks', 'promotion'],
    terms: 'networking, meetup, mixer, encuentro profesional',
  },
  {
    title: { en: 'Holiday party', es: 'Fiesta de temporada' },
    serviceIds: ['venue', 'food', 'drinks', 'dj', 'decor'],
    terms: `holiday party, christmas, xmas, new year, nye, halloween, thanksgiving, diwali,
      hanukkah, eid, navidad, navideña, nochevieja, fin de año, año nuevo, posada`,
  },
  {
    title: { en: 'Company event', es: 'Evento de empresa' },
    serviceIds: ['venue', 'food', 'audiovisual', 'entertainment'],
    terms: `corporate, company party, company event, company dinner, company picnic,
      office party, work party, staff party, team building, offsite, off site, retreat,
      all hands, de empresa, de la empresa, corporativo, corporativa`,
  },
  {
    title: { en: 'Festival', es: 'Festival' },
    serviceIds: [
      'venue',
      'band',
      'stage',
      'sound',
      'foodTruck',
      'toilets',
      'security',
      'promotion',
    ],
    terms: 'festival, fest',
  },
  {
    title: { en: 'Concert', es: 'Concierto' },
    serviceIds: ['venue', 'band', 'sound', 'lighting', 'security', 'promotion'],
    terms: 'concert, recital, concierto',
  },
  {
    title: { en: 'Fashion show', es: 'Desfile de moda' },
    serviceIds: ['venue', 'stage', 'lighting', 'dj', 'beauty', 'photographer', 'promotion'],
    terms: 'fashion show, runway, desfile',
  },
  {
    title: { en: 'Fair', es: 'Feria' },
    serviceIds: ['venue', 'tent', 'furniture', 'foodTruck', 'promotion'],
    terms: `trade show, expo, a fair, craft fair, street fair, school fair, job fair,
      book fair, market, carnival, feria, mercadillo, kermés`,
  },
  {
    title: { en: 'Sports event', es: 'Evento deportivo' },
    serviceIds: ['venue', 'snacks', 'sound', 'host', 'firstAid', 'promotion'],
    terms: `tournament, marathon, race, fun run, 5k run, 10k run, sports day, sports event,
      torneo, maratón, carrera, campeonato`,
  },
  {
    title: { en: 'Reunion', es: 'Reencuentro' },
    serviceIds: ['venue', 'food', 'music', 'photographer'],
    terms: 'reunion, reencuentro',
  },
  {
    title: { en: 'Block party', es: 'Fiesta de barrio' },
    serviceIds: ['foodTruck', 'music', 'furniture', 'sound'],
    terms: 'block party, street party, fiesta de barrio, fiesta del barrio, verbena',
  },
  {
    title: { en: 'Housewarming', es: 'Estreno de casa' },
    serviceIds: ['snacks', 'drinks', 'decor'],
    terms: 'housewarming, house warming, estreno de casa',
  },
  {
    title: { en: 'Club night', es: 'Noche de club' },
    serviceIds: ['venue', 'dj', 'sound', 'lighting', 'security', 'promotion'],
    terms: 'club night, rave, dance party, noche de club',
  },
  {
    title: { en: 'Barbecue or picnic', es: 'Barbacoa o pícnic' },
    serviceIds: ['food', 'drinks', 'furniture', 'music'],
    terms: `barbecue, barbeque, bbq, cookout, picnic, barbacoa, parrillada, asado, carne asada`,
  },
  {
    title: { en: 'Cocktail party', es: 'Cóctel' },
    serviceIds: ['venue', 'snacks', 'bar', 'music'],
    terms: 'cocktail party, cocktail reception, happy hour, un cóctel',
  },
  {
    title: { en: 'Group meal', es: 'Comida de grupo' },
    serviceIds: ['venue', 'food', 'drinks', 'flowers'],
    terms: 'dinner, brunch, lunch, luncheon, banquet, cena, almuerzo, banquete',
  },
  {
    title: { en: 'Party', es: 'Fiesta' },
    serviceIds: ['venue', 'food', 'drinks', 'music', 'decor'],
    terms: `party, celebration, get together, gathering, reception, bash, fiesta, celebración,
      festejo`,
  },
];
