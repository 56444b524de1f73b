import type { Service } from './service';

export const SUPPORT_SERVICES = {
  planner: {
    category: 'planning',
    costWeight: 8,
    genericFor: 'category',
    names: {
      en: 'Planner, Coordinator',
      es: 'Coordinación del evento, Coordinador, Coordinadora, Organizador, Organizadora',
    },
    aliases: 'coordination, planificador, planificadora',
  },
  promotion: {
    category: 'promotion',
    costWeight: 10,
    group: 'promotion',
    genericFor: 'category',
    names: {
      en: 'Promotion, Marketing, Advertising, Publicity, Flyers, Posters',
      es: 'Promoción, Publicidad, Difusión, Carteles',
    },
    aliases: 'promote, promoter, promo, advertise, ads, promocionar',
  },
  influencer: {
    category: 'promotion',
    costWeight: 10,
    group: 'promotion',
    names: {
      en: 'Influencer, Social media, Content creator, Blogger',
      es: 'Influencer, Redes sociales, Creador de contenido',
    },
  },
  photographer: {
    category: 'other',
    costWeight: 10,
    names: { en: 'Photographer', es: 'Fotógrafo, Fotógrafa' },
    aliases: 'photography, photo, pictures, photog, fotografía, foto',
  },
  videographer: {
    category: 'other',
    costWeight: 8,
    names: { en: 'Videographer, Drone', es: 'Videógrafo, Dron' },
    aliases: 'video, videography, filming',
  },
  photoBooth: {
    category: 'other',
    costWeight: 4,
    names: { en: 'Photo booth', es: 'Fotomatón, Cabina de fotos' },
    aliases: 'photobooth',
  },
  security: {
    category: 'other',
    costWeight: 6,
    names: { en: 'Security, Bouncer, Lifeguard', es: 'Seguridad, Portero, Vigilante, Socorrista' },
    aliases: 'guard',
  },
  firstAid: {
    category: 'other',
    costWeight: 3,
    names: { en: 'First aid', es: 'Primeros auxilios' },
    aliases: 'medic, paramedic, ambulance, ambulancia',
  },
  transport: {
    category: 'other',
    costWeight: 5,
    names: {
      en: 'Transport, Limo, Limousine, Shuttle, Party bus, Bus, Chauffeur, Valet parking',
      es: 'Transporte, Limusina, Autobús, Chófer, Aparcacoches',
    },
    aliases: 'transportation, valet',
  },
  beauty: {
    category: 'other',
    costWeight: 3,
    names: {
      en: 'Hair and makeup, Makeup artist, Henna artist',
      es: 'Peluquería y maquillaje, Maquilladora',
    },
    aliases: 'makeup, make up artist, hairdresser, hair stylist, maquillaje, peluquería',
  },
  officiant: {
    category: 'other',
    costWeight: 3,
    names: { en: 'Officiant, Celebrant', es: 'Oficiante' },
  },
  invitations: {
    category: 'other',
    costWeight: 2,
    names: { en: 'Invitations', es: 'Invitaciones' },
    aliases: 'stationery, invites',
  },
  favors: {
    category: 'other',
    costWeight: 2,
    names: {
      en: 'Party favors, Gift bags, Trophies, Medals',
      es: 'Detalles para invitados, Trofeos, Medallas',
    },
    aliases: 'favors, favours',
  },
  childcare: {
    category: 'other',
    costWeight: 3,
    names: { en: 'Childcare, Babysitter, Nanny', es: 'Cuidado de niños, Niñera, Canguro' },
  },
  cleaning: {
    category: 'other',
    costWeight: 3,
    names: { en: 'Cleaning', es: 'Limpieza' },
    aliases: 'cleaner, cleanup, clean up',
  },
  interpreter: {
    category: 'other',
    costWeight: 5,
    names: { en: 'Interpreter, Translator', es: 'Intérprete, Traductor' },
  },
  eventStaff: {
    category: 'other',
    costWeight: 5,
    names: { en: 'Event staff, Ushers', es: 'Personal de apoyo, Azafatas' },
    aliases: 'hostess',
  },
  animals: {
    category: 'other',
    costWeight: 6,
    names: { en: 'Petting zoo, Pony rides', es: 'Granja móvil, Ponis' },
    aliases: 'pony',
  },
} satisfies Record<string, Service>;
