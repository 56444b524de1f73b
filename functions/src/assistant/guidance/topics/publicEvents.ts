import { ROLES } from '../../../../../domain/roles';
import type { Topic } from './topic';

export const PUBLIC_EVENT_TOPICS: Topic[] = [
  {
    id: 'findEvents',
    roles: ['seeker'],
    screen: 'Home',
    patterns: `event, nearby, browse, browse event, nearby event, see event, visibility event,
      filter, filter date, where browse event, where nearby event, where see event`,
    en: {
      question: 'How do I find events near me?',
      answer:
        'Home lists the public events near your city, with their distance. Narrow them with “Tonight”, “This weekend” or “Later”, and tap one for its details.',
    },
    es: {
      question: '¿Cómo encuentro eventos cerca?',
      answer:
        'Inicio muestra los eventos públicos cerca de tu ciudad, con su distancia. Fíltralos con «Esta noche», «Este fin de semana» o «Más adelante», y toca uno para ver los detalles.',
    },
  },
  {
    id: 'searchRadius',
    roles: ['seeker'],
    screen: 'Home',
    patterns: `radius, change radius, radius event, browse radius, see radius event,
      notReceived event`,
    en: {
      question: 'How do I change the search distance?',
      answer:
        "On Home, tap the distance above the list and choose how far you would go. It's measured from the centre of your city, which you can change in “Edit profile”.",
    },
    es: {
      question: '¿Cómo cambio la distancia de búsqueda?',
      answer:
        'En Inicio, toca la distancia sobre la lista y elige hasta dónde irías. Se mide desde el centro de tu ciudad, que puedes cambiar en «Editar perfil».',
    },
  },
  {
    id: 'markInterest',
    roles: ['seeker'],
    screen: 'Interested',
    patterns: `interest, interest event, save event, see save event, browse save event,
      delete interest, delete event, dismiss, where save event, where interest event`,
    en: {
      question: 'How do I save an event that interests me?',
      answer:
        "Tap the heart on an event, or “I'm interested” on its page. It stays in the “Interested” tab until you tap “Remove from Interested”. The host sees only a count. It isn't a ticket or a reservation.",
    },
    es: {
      question: '¿Cómo guardo un evento que me interesa?',
      answer:
        'Toca el corazón de un evento, o «Me interesa» en su página. Queda en la pestaña «Me interesa» hasta que toques «Ya no me interesa». El anfitrión solo ve un recuento. No es una entrada ni una reserva.',
    },
  },
  {
    id: 'eventPage',
    roles: ['seeker'],
    screen: 'Home',
    patterns: `address, address event, see address event, browse address event, date event,
      organizer, organizer event, message organizer, where event`,
    en: {
      question: "Where is an event's address?",
      answer:
        "Tap the event. Its page shows the time, the description, the full address with a map, and who is hosting it. Party seekers can't message a host.",
    },
    es: {
      question: '¿Dónde está la dirección de un evento?',
      answer:
        'Toca el evento. Su página muestra el horario, la descripción, la dirección completa con un mapa y quién lo organiza. Los buscafiestas no pueden escribir al anfitrión.',
    },
  },
  {
    id: 'eventUpdates',
    roles: ['seeker'],
    screen: 'Interested',
    patterns: `cancel, cancel event, move event, change event, change date,
      notification cancel event, notification change event, notification move event`,
    en: {
      question: 'What if an event moves or is cancelled?',
      answer:
        "If you have marked interest, you get a notification when its date or place changes or it's cancelled. The “Interested” tab shows how each event stands.",
    },
    es: {
      question: '¿Y si un evento cambia o se cancela?',
      answer:
        'Si marcaste tu interés, recibes una notificación cuando cambia su fecha o su lugar, o si se cancela. La pestaña «Me interesa» muestra cómo está cada evento.',
    },
  },
  {
    id: 'tickets',
    roles: ROLES,
    screen: 'Home',
    patterns: 'ticket, ticket event, ticket guests, ticket price, ticket pay',
    en: {
      question: 'Does Bunting handle tickets or invitations?',
      answer:
        "No. Bunting doesn't sell tickets or send invitations. A public event is listed for party seekers nearby, and its host can say how to get in within its description.",
    },
    es: {
      question: '¿Bunting gestiona entradas o invitaciones?',
      answer:
        'No. Bunting no vende entradas ni envía invitaciones. Un evento público se muestra a los buscafiestas cercanos, y su anfitrión puede explicar cómo entrar en la descripción.',
    },
  },
];
