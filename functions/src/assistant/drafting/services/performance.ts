import type { Service } from './service';

export const PERFORMANCE_SERVICES = {
  entertainment: {
    category: 'performance',
    costWeight: 12,
    group: 'act',
    genericFor: 'category',
    names: { en: 'Entertainment, Entertainer', es: 'Animación, Animador, Animadora, Espectáculo' },
    aliases: 'performer, performance, entretenimiento, actuación, artista',
  },
  music: {
    category: 'performance',
    costWeight: 12,
    group: 'music',
    genericFor: 'group',
    names: { en: 'Music', es: 'Música' },
    aliases: 'playlist',
  },
  dj: {
    category: 'performance',
    costWeight: 10,
    group: 'music',
    names: { en: 'DJ', es: 'DJ' },
    aliases: 'deejay, disc jockey, djing, d.j, pinchadiscos, pincha, pinchar',
  },
  band: {
    category: 'performance',
    costWeight: 16,
    group: 'music',
    names: {
      en: 'Live band, Band, Live music, Mariachi, Mariachi band, Orchestra',
      es: `Grupo en directo, Banda, Grupo de música, Grupo musical, Grupo de rock,
        Grupo de jazz, Grupo de versiones, Grupo en vivo, Música en vivo,
        Música en directo, Mariachi, Orquesta, Charanga`,
    },
  },
  musician: {
    category: 'performance',
    costWeight: 8,
    group: 'music',
    names: {
      en: `Musician, Singer, Pianist, Guitarist, Violinist, Saxophonist, Harpist, Cellist,
        Drummer, Bagpiper, String quartet, Quartet, Trio, Choir`,
      es: `Músico, Cantante, Pianista, Guitarrista, Violinista, Saxofonista, Arpista,
        Cuarteto de cuerda, Cuarteto, Trío, Coro, Gaitero`,
    },
    aliases: 'vocalist',
  },
  magician: {
    category: 'performance',
    costWeight: 8,
    group: 'act',
    names: { en: 'Magician, Magic show, Illusionist, Mentalist', es: 'Mago, Maga, Ilusionista' },
    aliases: 'magic, magia',
  },
  clown: {
    category: 'performance',
    costWeight: 6,
    group: 'act',
    names: { en: 'Clown', es: 'Payaso, Payasa' },
  },
  childrensAct: {
    category: 'performance',
    costWeight: 5,
    group: 'act',
    names: {
      en: `Face painter, Face painting, Balloon artist, Balloon twister, Puppet show,
        Storyteller, Mascot, Santa Claus`,
      es: 'Pintacaras, Pintacaritas, Globoflexia, Títeres, Cuentacuentos, Papá Noel',
    },
  },
  comedian: {
    category: 'performance',
    costWeight: 10,
    group: 'act',
    names: { en: 'Comedian', es: 'Humorista, Cómico, Monologuista, Comediante' },
    aliases: 'stand up comic',
  },
  dancers: {
    category: 'performance',
    costWeight: 8,
    group: 'act',
    names: {
      en: 'Dancers, Dancer, Belly dancer, Dance troupe',
      es: 'Bailarines, Bailarina, Bailaora',
    },
  },
  varietyAct: {
    category: 'performance',
    costWeight: 8,
    group: 'act',
    names: {
      en: `Acrobat, Juggler, Fire eater, Fire breather, Stilt walker, Drag queen,
        Impersonator, Caricaturist, Tarot reader, Fortune teller`,
      es: 'Acróbata, Malabarista, Zancudo, Imitador, Caricaturista',
    },
  },
  host: {
    category: 'performance',
    costWeight: 6,
    names: {
      en: 'Master of ceremonies, MC, Emcee, Presenter, Auctioneer, Quizmaster, Announcer',
      es: 'Presentador, Presentadora, Maestro de ceremonias, Subastador',
    },
    aliases: 'compere, a host',
  },
  speaker: {
    category: 'performance',
    costWeight: 12,
    names: {
      en: 'Keynote speaker, Guest speaker, Instructor',
      es: 'Ponente, Conferenciante, Instructor',
    },
    aliases: 'keynote',
  },
} satisfies Record<string, Service>;
