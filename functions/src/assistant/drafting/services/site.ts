import type { Service } from './service';

export const SITE_SERVICES = {
  venue: {
    category: 'venue',
    costWeight: 30,
    genericFor: 'category',
    isSizedByGuests: true,
    names: {
      en: `Venue, Hall, Ballroom, Banquet hall, Barn, Rooftop, Meeting room, Private room`,
      es: 'Espacio, Local, Salón, Sala, Finca, Hacienda',
    },
    aliases: `location, space, a place, the place, a room, somewhere to, un lugar, el lugar,
      lugar, sitio`,
  },
  decor: {
    category: 'decor',
    costWeight: 8,
    group: 'decor',
    genericFor: 'category',
    names: { en: 'Decorations', es: 'Decoración' },
    aliases: `decor, decoration, decorator, decorating, decorate, styling, decorador, decoradora,
      decorar, decora, adornos`,
  },
  flowers: {
    category: 'decor',
    costWeight: 8,
    group: 'decor',
    names: {
      en: 'Flowers, Florist, Centerpieces, Bouquet',
      es: 'Flores, Florista, Centros de mesa, Ramo',
    },
    aliases: 'flower, floral, floristería',
  },
  balloons: {
    category: 'decor',
    costWeight: 4,
    group: 'decor',
    names: { en: 'Balloons, Balloon arch', es: 'Globos, Arco de globos' },
    aliases: 'balloon',
  },
  props: {
    category: 'decor',
    costWeight: 3,
    names: {
      en: 'Backdrop, Banners, Signage, Ice sculpture, Candles, Piñata',
      es: 'Photocall, Cartelería, Escultura de hielo, Velas, Piñata',
    },
  },
  equipment: {
    category: 'equipment',
    costWeight: 8,
    genericFor: 'category',
    names: { en: 'Equipment rental', es: 'Alquiler de equipamiento' },
    aliases: 'equipment, rentals, gear, equipamiento',
  },
  sound: {
    category: 'equipment',
    costWeight: 7,
    names: {
      en: 'Sound system, PA system, Microphones',
      es: 'Equipo de sonido, Micrófonos, Altavoces',
    },
    aliases: `sound, sound equipment, audio, audio equipment, microphone, mic, speakers, sonido,
      micrófono, equipo de música`,
  },
  lighting: {
    category: 'equipment',
    costWeight: 5,
    names: { en: 'Lighting', es: 'Iluminación' },
    aliases: 'lights, uplighting, luces',
  },
  audiovisual: {
    category: 'equipment',
    costWeight: 8,
    names: {
      en: 'Audiovisual equipment, Projector, Screen, Live stream',
      es: 'Equipo audiovisual, Proyector, Pantalla',
    },
    aliases: 'av, a/v, av equipment, audio visual, audiovisual, livestream, streaming',
  },
  stage: {
    category: 'equipment',
    costWeight: 10,
    names: { en: 'Stage', es: 'Escenario, Tarima' },
    aliases: 'staging',
  },
  danceFloor: {
    category: 'equipment',
    costWeight: 4,
    names: { en: 'Dance floor', es: 'Pista de baile' },
  },
  tent: {
    category: 'equipment',
    costWeight: 9,
    names: { en: 'Tent, Marquee, Canopy, Gazebo', es: 'Carpa, Toldo' },
  },
  furniture: {
    category: 'equipment',
    costWeight: 6,
    names: { en: 'Tables and chairs', es: 'Mesas y sillas' },
    aliases: 'table, chair, furniture, seating, linens, mesa, silla, mobiliario',
  },
  inflatable: {
    category: 'equipment',
    costWeight: 7,
    names: {
      en: 'Bounce house, Bouncy castle, Jumping castle, Inflatables, Water slide',
      es: 'Castillo hinchable, Castillo inflable, Hinchable, Inflable, Brincolín',
    },
    aliases: 'bouncy house',
  },
  games: {
    category: 'equipment',
    costWeight: 5,
    names: {
      en: `Lawn games, Arcade games, Casino tables, Karaoke, Karaoke machine, Mechanical bull`,
      es: 'Juegos, Karaoke, Toro mecánico',
    },
  },
  power: {
    category: 'equipment',
    costWeight: 4,
    names: { en: 'Generator', es: 'Generador' },
  },
  heaters: {
    category: 'equipment',
    costWeight: 3,
    names: { en: 'Heaters', es: 'Estufas' },
    aliases: 'heater',
  },
  toilets: {
    category: 'equipment',
    costWeight: 4,
    names: { en: 'Portable toilets', es: 'Baños portátiles' },
    aliases: 'toilet, restroom, porta potties, aseos',
  },
} satisfies Record<string, Service>;
