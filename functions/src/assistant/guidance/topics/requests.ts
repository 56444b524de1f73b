import { BIDDERS } from '../../../../../domain/roles';
import type { Topic } from './topic';

export const REQUEST_TOPICS: Topic[] = [
  {
    id: 'matching',
    roles: BIDDERS,
    screen: 'Requests',
    patterns: `request, match, match request, match event, notReceived request, notReceived gig,
      notReceived client, notReceived event, notReceived booking, browse gig,
      browse request, browse client, browse event, see request, gig`,
    en: {
      question: 'How do I get more requests?',
      answer:
        "A request reaches you when it's in your category, within your service radius, and its budget cap isn't below your minimum price. To get more, widen “Service radius” or lower “Minimum price” in “Edit profile”, and check that requests aren't paused. Open requests that now match arrive when you save.",
    },
    es: {
      question: '¿Cómo recibo más solicitudes?',
      answer:
        'Una solicitud te llega si es de tu categoría, está dentro de tu radio y su tope no es menor que tu precio mínimo. Para recibir más, amplía el «Radio de servicio» o baja el «Precio mínimo» en «Editar perfil», y comprueba que no estén en pausa. Al guardar te llegan las abiertas que ahora encajan.',
    },
  },
  {
    id: 'serviceProfile',
    roles: BIDDERS,
    screen: 'EditProfile',
    patterns: `radius, serviceSettings, label, change radius, change serviceSettings,
      serviceSettings price, change serviceSettings price, need radius, add label,
      change label`,
    en: {
      question: 'How do I change my category or service area?',
      answer:
        'In “Edit profile”, under “Your service”, set your category, service radius, minimum price and tags. Your requests are matched again when you save.',
    },
    es: {
      question: '¿Cómo cambio mi categoría o mi zona?',
      answer:
        'En «Editar perfil», dentro de «Tu servicio», elige tu categoría, radio de servicio, precio mínimo y etiquetas. Tus solicitudes se actualizan al guardar.',
    },
  },
  {
    id: 'offerPlanning',
    roles: ['planner'],
    screen: 'EditProfile',
    patterns: 'planning, planning bid, planning request, planning gig, planning need',
    en: {
      question: 'How do I offer planning services?',
      answer:
        'In “Edit profile”, turn on “Offer planning services” and set your radius and minimum price. Planning requests then arrive in the “Requests” tab, where you can bid. Planners bid only in that category.',
    },
    es: {
      question: '¿Cómo ofrezco servicios de organización?',
      answer:
        'En «Editar perfil», activa «Ofrecer servicios de organización» e indica tu radio y tu precio mínimo. Las solicitudes llegan a la pestaña «Solicitudes», donde puedes ofertar. Solo puedes ofertar en esa categoría.',
    },
  },
  {
    id: 'submitBid',
    roles: BIDDERS,
    screen: 'Requests',
    patterns: `bid, respond bid, create bid, bid request, bid event, bid gig, respond request,
      respond gig, accept request, bid cap, bid budget, bid dayOff, send bid, send request,
      send gig, send price, send budget, send budget client`,
    en: {
      question: 'How do I send a bid?',
      answer:
        "Open a request, enter your price, the hours that you're available and your terms, then tap “Submit bid”. Your hours must overlap the event's. You can have one active bid per request. A bid over the budget cap is allowed, and marked.",
    },
    es: {
      question: '¿Cómo envío una oferta?',
      answer:
        'Abre una solicitud, indica tu precio, tu horario disponible y tus condiciones, y toca «Enviar oferta». Tu horario debe coincidir al menos en parte con el del evento. Puedes tener una oferta activa por solicitud. Puedes superar el tope, y la oferta lo indica.',
    },
  },
  {
    id: 'reviseBid',
    roles: BIDDERS,
    screen: 'Bookings',
    patterns: 'change bid, change price, change bid price',
    en: {
      question: 'How do I change my bid?',
      answer:
        "In “Bookings”, under “Bids”, open the bid and tap “Revise bid”. You can change the price, hours and terms while it's pending. Once it's accepted, the price is fixed.",
    },
    es: {
      question: '¿Cómo modifico mi oferta?',
      answer:
        'En «Reservas», dentro de «Ofertas», abre la oferta y toca «Modificar oferta». Puedes cambiar el precio, el horario y las condiciones mientras esté pendiente. Una vez aceptada, el precio queda fijo.',
    },
  },
  {
    id: 'withdrawBid',
    roles: BIDDERS,
    screen: 'Bookings',
    patterns: 'withdraw, withdraw bid, cancel bid, delete bid',
    en: {
      question: 'How do I withdraw a bid?',
      answer:
        'In “Bookings”, under “Bids”, open a pending bid and tap “Withdraw bid”. The organizer is told. You can tap “Bid again” while the request is open.',
    },
    es: {
      question: '¿Cómo retiro una oferta?',
      answer:
        'En «Reservas», dentro de «Ofertas», abre una oferta pendiente y toca «Retirar oferta». El organizador recibe un aviso. Puedes tocar «Volver a ofertar» mientras la solicitud siga abierta.',
    },
  },
  {
    id: 'bidStatus',
    roles: BIDDERS,
    screen: 'Bookings',
    patterns: `status bid, see bid, seen bid, organizer seen, client seen, accept bid, decline bid,
      win, win gig, win bid, where bid`,
    en: {
      question: 'Has the organizer seen my bid?',
      answer:
        "In “Bookings”, “Bids” lists your bids by status. A pending one says “Seen by the organizer” or “Sent, not seen yet”. You're notified when it's accepted or declined, and after a decline you can bid again while the request is open.",
    },
    es: {
      question: '¿Ha visto el organizador mi oferta?',
      answer:
        'En «Reservas», «Ofertas» muestra tus ofertas por estado. Una pendiente indica «Vista por el organizador» o «Enviada, aún sin ver». Te avisamos si la aceptan o la rechazan, y tras un rechazo puedes volver a ofertar mientras la solicitud siga abierta.',
    },
  },
  {
    id: 'answerCounterOffer',
    roles: BIDDERS,
    screen: 'Bookings',
    patterns: `negotiate, respond negotiate, accept negotiate, decline negotiate, negotiate price,
      organizer negotiate, client negotiate`,
    en: {
      question: 'How do I answer a counter-offer?',
      answer:
        "Open the bid from “Needs your action” or “Bookings”. Agree to the organizer's price, tap “Another price” or tap “Keep my price”. Your price changes only if you say so, and the organizer still has to accept the bid.",
    },
    es: {
      question: '¿Cómo respondo a una contraoferta?',
      answer:
        'Abre la oferta desde «Requiere tu atención» o «Reservas». Acepta el precio del organizador, toca «Otro precio» o toca «Mantener el mío». Tu precio solo cambia si tú lo decides, y el organizador aún debe aceptar la oferta.',
    },
  },
  {
    id: 'templates',
    roles: BIDDERS,
    screen: 'BidTemplates',
    patterns: `template, template bid, create template, change template, delete template, save bid,
      save price, duplicate bid, price guests`,
    en: {
      question: 'How do bid templates work?',
      answer:
        "In “Bid templates”, tap “New template” and save your usual terms with a “Flat price” or a price “Per guest”. Each request then has a “Quick bid” button that fills in the price and the event's hours, so a bid takes three taps.",
    },
    es: {
      question: '¿Cómo funcionan las plantillas de oferta?',
      answer:
        'En «Plantillas de oferta», toca «Nueva plantilla» y guarda tus condiciones con un «Precio fijo» o «Por invitado». Cada solicitud tendrá un botón «Oferta rápida» que rellena el precio y el horario del evento, y ofertas en tres toques.',
    },
  },
  {
    id: 'filterRequests',
    roles: BIDDERS,
    screen: 'Requests',
    patterns: `dismiss, filter, dismiss request, filter request, delete request, decline request,
      decline gig, dismiss gig, filter radius, filter date, compare request,
      nearby request`,
    en: {
      question: 'How do I filter or dismiss requests?',
      answer:
        "The chips above your requests show only those that are new, soon or near you. “Dismiss” hides a request without telling the organizer. It waits under “Dismissed” while it's open, and “Restore” brings it back.",
    },
    es: {
      question: '¿Cómo filtro o descarto solicitudes?',
      answer:
        'Los filtros sobre tus solicitudes muestran solo las nuevas, las próximas o las cercanas. «Descartar» oculta una solicitud sin avisar al organizador. Queda en «Descartadas» mientras siga abierta, y «Recuperar» la trae de vuelta.',
    },
  },
  {
    id: 'blockDays',
    roles: BIDDERS,
    screen: 'Calendar',
    patterns: `calendar, dayOff, block date, unblock date, block calendar, block nearby,
      dayOff date, change dayOff, see calendar`,
    en: {
      question: 'How do I block days in my calendar?',
      answer:
        "“Calendar” shows your bookings. Tap a day, or use “Several days” for a range, then block or unblock it. Requests that fall on a blocked day still arrive, but are marked so that you don't bid by mistake.",
    },
    es: {
      question: '¿Cómo bloqueo días en mi calendario?',
      answer:
        'El «Calendario» muestra tus reservas. Toca un día, o usa «Varios días» para un periodo, y bloquéalo o desbloquéalo. Las solicitudes de un día bloqueado siguen llegando, pero marcadas para que no ofertes por error.',
    },
  },
  {
    id: 'pauseRequests',
    roles: BIDDERS,
    screen: 'Calendar',
    patterns: `pause, pause request, pause gig, pause account, turnOff request,
      turnOff send request`,
    en: {
      question: 'How do I pause new requests?',
      answer:
        'In “Calendar”, turn on “Pause new requests”. Your current requests, bids and bookings stay. When you resume, you get the requests that are still open.',
    },
    es: {
      question: '¿Cómo pauso las solicitudes?',
      answer:
        'En el «Calendario», activa «Pausar nuevas solicitudes». Tus solicitudes, ofertas y reservas actuales se mantienen. Al reanudar recibes las que sigan abiertas.',
    },
  },
  {
    id: 'capacity',
    roles: BIDDERS,
    screen: 'Calendar',
    patterns: `capacity, capacity event, capacity booking, capacity gig, capacity request,
      event atOnce, gig atOnce, booking atOnce`,
    en: {
      question: 'How do I avoid being double-booked?',
      answer:
        'In “Calendar”, set “Events I can work at once”. It starts at one for performers and venues, and at “No limit” for others. A request that clashes is marked, and nobody can book you past that number.',
    },
    es: {
      question: '¿Cómo evito reservas a la misma hora?',
      answer:
        'En el «Calendario», ajusta «Eventos que puedo atender a la vez». Empieza en uno para artistas y espacios, y en «Sin límite» para el resto. Una solicitud que coincide aparece marcada, y nadie puede reservarte por encima de ese número.',
    },
  },
  {
    id: 'eventChanged',
    roles: BIDDERS,
    screen: 'Bookings',
    patterns: `reconfirm, reconfirm booking, change event, move event, change date, move date,
      change address, organizer change, organizer move`,
    en: {
      question: 'What if the organizer changes the date?',
      answer:
        "You're notified and see what changed. On a pending bid, tap “Keep bid” or revise it. On a booking, tap “Reconfirm” to keep the agreed price and terms, or “I can't make it”, which cancels it and refunds the deposit.",
    },
    es: {
      question: '¿Y si el organizador cambia la fecha?',
      answer:
        'Recibes un aviso y ves qué cambió. En una oferta pendiente, toca «Mantener oferta» o modifícala. En una reserva, toca «Reconfirmar» para conservar el precio y las condiciones, o «No puedo ir», que la cancela y devuelve el anticipo.',
    },
  },
  {
    id: 'requestAddress',
    roles: BIDDERS,
    screen: 'Requests',
    patterns: `address, see address, address event, notAllowed see address, visibility event,
      where event`,
    en: {
      question: "Why can't I see the exact address?",
      answer:
        'For a private event you see the town and the distance to its centre. The exact address comes with the booking, or sooner if the organizer shares it. A public event always shows it in full.',
    },
    es: {
      question: '¿Por qué no puedo ver la dirección exacta?',
      answer:
        'En un evento privado ves la localidad y la distancia a su centro. La dirección exacta llega con la reserva, o antes si el organizador la comparte. Un evento público siempre la muestra completa.',
    },
  },
  {
    id: 'organizerProfile',
    roles: BIDDERS,
    screen: 'Requests',
    patterns: `organizer profile, trust organizer, trust request, trust client, trust event,
      see organizer review`,
    en: {
      question: 'How do I know that a request is real?',
      answer:
        "Open the request and tap the organizer's name. Their profile shows their rating, reviews and completed events, and “Phone verified” if they have confirmed a number. You confirm a booking only after its deposit is paid.",
    },
    es: {
      question: '¿Cómo sé que una solicitud es real?',
      answer:
        'Abre la solicitud y toca el nombre del organizador. Su perfil muestra su valoración, reseñas y eventos completados, y «Teléfono verificado» si confirmó un número. Solo confirmas una reserva cuando el anticipo está pagado.',
    },
  },
];
