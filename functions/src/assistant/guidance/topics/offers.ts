import { DEPOSIT_PERCENT } from '../../../../../domain/money';
import { ORGANIZERS } from '../../../../../domain/roles';
import type { Topic } from './topic';

export const OFFER_TOPICS: Topic[] = [
  {
    id: 'findProviders',
    roles: ORGANIZERS,
    screen: 'Home',
    patterns: `match, match provider, browse provider, notReceived bid, notReceived provider,
      notReceived bid event, notReceived respond, provider request, ticket provider`,
    en: {
      question: 'Why am I not getting offers?',
      answer:
        "You don't search for providers: each published need goes to those in its category whose service area covers the event and whose minimum price is within your cap. The event shows how many each need reached. If few did, raise or remove the cap, or try another category. Providers who join later get the request too.",
    },
    es: {
      question: '¿Por qué no recibo ofertas?',
      answer:
        'No hace falta buscar proveedores: cada necesidad publicada llega a los de su categoría cuya zona cubre el evento y cuyo precio mínimo cabe en tu tope. El evento muestra a cuántos llegó cada una. Si son pocos, sube o quita el tope, o prueba otra categoría. Quienes se unan después también la reciben.',
    },
  },
  {
    id: 'compareOffers',
    roles: ORGANIZERS,
    screen: 'Home',
    patterns: `bid, see bid, compare, compare bid, compare price, compare provider,
      compare bid price, compare bid review, see bid event, send budget, where bid`,
    en: {
      question: 'How do I compare offers?',
      answer:
        "Open the event and tap a need. “Offer Comparison” lists each offer's price, hours, terms and rating. Sort by “Price” or “Rating”, and tap a provider's name for their profile.",
    },
    es: {
      question: '¿Cómo comparo ofertas?',
      answer:
        'Abre el evento y toca una necesidad. «Comparar ofertas» muestra el precio, las horas, las condiciones y la valoración de cada una. Ordena por «Precio» o «Valoración», y toca el nombre de un proveedor para ver su perfil.',
    },
  },
  {
    id: 'sideBySide',
    roles: ORGANIZERS,
    screen: 'Home',
    patterns: `sideBySide, sideBySide bid, compare sideBySide, see sideBySide, sideBySide provider`,
    en: {
      question: 'How do I see offers side by side?',
      answer:
        "Open a need's offers, tick “Compare” on two or three, then tap “Side by side”. The columns show price, price per guest, hours covered, distance, rating, completed jobs, terms and photos.",
    },
    es: {
      question: '¿Cómo veo ofertas lado a lado?',
      answer:
        'Abre las ofertas de una necesidad, marca «Comparar» en dos o tres y toca «Lado a lado». Las columnas muestran precio, precio por invitado, horas cubiertas, distancia, valoración, trabajos completados, condiciones y fotos.',
    },
  },
  {
    id: 'acceptOffer',
    roles: ORGANIZERS,
    screen: 'Home',
    patterns: `accept, accept bid, hire, hire provider, choose bid, choose provider,
      notAllowed accept bid`,
    en: {
      question: 'How do I accept a bid?',
      answer: `Open the event, tap a need, then “Accept” on the offer that you want. The other offers for that need are declined, and you pay the ${DEPOSIT_PERCENT}% deposit next. After you change the date or place, an offer can be accepted only once its provider has kept or revised it.`,
    },
    es: {
      question: '¿Cómo acepto una oferta?',
      answer: `Abre el evento, toca una necesidad y luego «Aceptar» en la oferta que quieras. Las demás ofertas de esa necesidad se rechazan, y después pagas el anticipo del ${DEPOSIT_PERCENT} %. Si cambias la fecha o el lugar, solo puedes aceptarla cuando el proveedor la mantenga o la modifique.`,
    },
  },
  {
    id: 'declineOffer',
    roles: ORGANIZERS,
    screen: 'Home',
    patterns: 'decline, decline bid, decline provider',
    en: {
      question: 'How do I decline an offer?',
      answer:
        "Open the need's offers and tap “Decline”. The provider is told, and can send a new offer while the need is open. Accepting one offer declines the others for you.",
    },
    es: {
      question: '¿Cómo rechazo una oferta?',
      answer:
        'Abre las ofertas de la necesidad y toca «Rechazar». El proveedor recibe un aviso y puede enviar otra mientras la necesidad siga abierta. Al aceptar una oferta, las demás se rechazan solas.',
    },
  },
  {
    id: 'counterOffer',
    roles: ORGANIZERS,
    screen: 'Home',
    patterns: `negotiate, negotiate price, negotiate bid, negotiate provider, negotiate message,
      create negotiate, send negotiate`,
    en: {
      question: 'Can I negotiate a price?',
      answer:
        "Yes. Open the need's offers, tap “Counter”, enter your price and tap “Send counter-offer”. The provider can take it, name another price or keep theirs, and you both see the history. Nothing is booked until you accept the provider's price.",
    },
    es: {
      question: '¿Puedo negociar un precio?',
      answer:
        'Sí. Abre las ofertas de la necesidad, toca «Negociar», escribe tu precio y toca «Enviar contraoferta». El proveedor puede aceptarlo, proponer otro o mantener el suyo, y ambos veis el historial. No se reserva nada hasta que aceptas el precio del proveedor.',
    },
  },
  {
    id: 'lineup',
    roles: ORGANIZERS,
    screen: 'Home',
    patterns: `lineup, lineup budget, lineup bid, lineup provider, choose lineup, hire atOnce,
      hire provider atOnce, accept bid atOnce, choose bid atOnce, bid budget`,
    en: {
      question: 'How do I book a whole lineup?',
      answer:
        'Open the event and tap “Lineup”. Tick one offer per need and watch the total, the deposits and your budget. “Lowest price” and “Best rated within budget” tick the best combination for you. “Book these” accepts all of them, or none if one has changed.',
    },
    es: {
      question: '¿Cómo reservo todo mi equipo a la vez?',
      answer:
        'Abre el evento y toca «Tu equipo». Marca una oferta por necesidad y mira el total, los anticipos y tu presupuesto. «Precio más bajo» y «Los mejores para tu presupuesto» marcan la mejor combinación. «Reservar estas» las acepta todas, o ninguna si alguna ha cambiado.',
    },
  },
  {
    id: 'providerProfile',
    roles: ORGANIZERS,
    screen: 'Home',
    patterns: `provider profile, see provider profile, seen provider review, provider photo,
      trust provider`,
    en: {
      question: "How do I check a provider's profile?",
      answer:
        "Tap the provider's name on their offer. The profile shows their bio, service area, rating, reviews, completed bookings, gallery and albums. Reviews come only from people who completed a booking with them.",
    },
    es: {
      question: '¿Cómo veo el perfil de un proveedor?',
      answer:
        'Toca el nombre del proveedor en su oferta. El perfil muestra su presentación, zona, valoración, reseñas, reservas completadas, galería y álbumes. Las reseñas son solo de quienes completaron una reserva con él.',
    },
  },
];
