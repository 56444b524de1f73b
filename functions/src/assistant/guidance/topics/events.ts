import { EVENT_LIMITS } from '../../../../../domain/actions/events';
import { ORGANIZERS } from '../../../../../domain/roles';
import type { Topic } from './topic';

export const EVENT_TOPICS: Topic[] = [
  {
    id: 'createEvent',
    roles: ORGANIZERS,
    screen: 'EventEditor',
    patterns: 'create event, publish event, publish, add event, publish draft',
    en: {
      question: 'How do I create an event?',
      answer:
        'On Home, tap “New event”. Enter the title, place, times and guest count, and add a need for each service. “Publish” sends each need to the providers who match it, and “Save draft” keeps the event for later. Publishing takes a place, a future start and at least one need.',
    },
    es: {
      question: '¿Cómo creo un evento?',
      answer:
        'En Inicio, toca «Nuevo evento». Indica el título, el lugar, el horario y los invitados, y añade una necesidad por servicio. «Publicar» envía cada necesidad a los proveedores que encajan, y «Guardar borrador» lo deja para más tarde. Para publicar hacen falta un lugar, un inicio futuro y al menos una necesidad.',
    },
  },
  {
    id: 'drafts',
    roles: ORGANIZERS,
    screen: 'Home',
    patterns: `draft, save draft, delete draft, change draft, browse draft, save event, draft event,
      create draft event, save, where draft`,
    en: {
      question: 'Where are my drafts?',
      answer:
        '“Save draft” keeps an event without telling any provider, even offline. Find it on Home under “Drafts” and tap it to carry on. “Delete draft” is at the end of its form.',
    },
    es: {
      question: '¿Dónde están mis borradores?',
      answer:
        '«Guardar borrador» conserva un evento sin avisar a ningún proveedor, incluso sin conexión. Lo tienes en Inicio, en «Borradores»: tócalo para seguir. «Eliminar borrador» está al final del formulario.',
    },
  },
  {
    id: 'needs',
    roles: ORGANIZERS,
    screen: 'Home',
    patterns: `need, add need, delete need, change need, add provider, add need event,
      delete need event, add provider event, cancel need, forget provider,
      forget add provider, forget need, add provider publish event`,
    en: {
      question: 'How do I add or close a need?',
      answer: `A need is one service that your event requires. Open the event, tap “Edit event”, then “Add a need”. Matching providers hear of it when you save. “Close need” stops the bids on one. An event can have up to ${EVENT_LIMITS.needs} needs.`,
    },
    es: {
      question: '¿Cómo añado o cierro una necesidad?',
      answer: `Una necesidad es un servicio que requiere tu evento. Abre el evento, toca «Editar evento» y luego «Añadir una necesidad». Los proveedores que encajan la reciben al guardar. «Cerrar necesidad» detiene sus ofertas. Un evento admite hasta ${EVENT_LIMITS.needs} necesidades.`,
    },
  },
  {
    id: 'budgetCap',
    roles: ORGANIZERS,
    screen: 'Home',
    patterns: 'cap, budget cap, cap need, cap price, provider see budget, visibility budget',
    en: {
      question: 'What is a budget cap?',
      answer:
        "“Budget cap” is an optional limit on one need. Providers whose minimum price is higher don't get the request. The others see the cap and can still bid above it, which is marked on their offer. Providers never see your total budget.",
    },
    es: {
      question: '¿Qué es el tope de presupuesto?',
      answer:
        'El «Tope de presupuesto» es un límite opcional para una necesidad. Los proveedores con un precio mínimo mayor no reciben la solicitud. Los demás ven el tope y pueden superarlo, y su oferta lo indica. Nunca ven tu presupuesto total.',
    },
  },
  {
    id: 'location',
    roles: ORGANIZERS,
    screen: 'EventEditor',
    patterns: 'address, address event, choose address, add address, browse address',
    en: {
      question: "How do I set an event's location?",
      answer:
        'In the event form, tap “Choose on the map”. Type the street or venue and then its town, pick a suggestion, and drag the pin to the exact spot. Check the “Venue or street” line and tap “Confirm”. Search works without location access.',
    },
    es: {
      question: '¿Cómo indico la ubicación de un evento?',
      answer:
        'En el formulario del evento, toca «Elegir en el mapa». Escribe la calle o el local y luego la localidad, elige una sugerencia y arrastra el marcador al punto exacto. Revisa «Local o calle» y toca «Confirmar». La búsqueda funciona sin acceso a tu ubicación.',
    },
  },
  {
    id: 'visibility',
    roles: ORGANIZERS,
    screen: 'Home',
    patterns: `visibility, visibility event, create visibility event, change visibility event,
      visibility address, provider see address, dismiss address, dismiss event`,
    en: {
      question: 'Who can see my event?',
      answer:
        'Events start as “Private”: only matched providers hear of them, and they see just the town until you book them or turn on “Show the exact address to bidders”. Choose “Public” in the event form and party seekers see its title, description, time and full address, but never budgets, needs or bids.',
    },
    es: {
      question: '¿Quién puede ver mi evento?',
      answer:
        'Un evento empieza como «Privado»: solo lo reciben los proveedores que encajan, y ven solo la localidad hasta que los reservas o activas mostrarles la dirección exacta. Si eliges «Público» en el formulario, los buscafiestas ven el título, la descripción, el horario y la dirección, pero nunca presupuestos, necesidades ni ofertas.',
    },
  },
  {
    id: 'editEvent',
    roles: ORGANIZERS,
    screen: 'Home',
    patterns: `change event, move event, move, change date, move date, change address,
      change address event, change date event, change guests, add guests, reconfirm`,
    en: {
      question: "How do I change an event's date or place?",
      answer:
        "Open the event, tap “Edit event”, then “Save changes”. After a new date or place, bidders are asked to keep or revise their bids, and booked providers have to reconfirm. If one can't make it, that booking is cancelled and refunded. A new guest count only notifies bidders. If another phone changed the same details, tap “Compare changes” to choose what to keep.",
    },
    es: {
      question: '¿Cómo cambio la fecha o el lugar de un evento?',
      answer:
        'Abre el evento, toca «Editar evento» y luego «Guardar cambios». Con otra fecha u otro lugar, quienes ofertaron deben mantener o modificar su oferta, y los proveedores reservados deben reconfirmar. Si alguno no puede, esa reserva se cancela y se reembolsa. Cambiar los invitados solo genera un aviso. Si otro teléfono cambió los mismos datos, toca «Comparar cambios» para elegir qué conservar.',
    },
  },
  {
    id: 'cancelEvent',
    roles: ORGANIZERS,
    screen: 'Home',
    patterns: 'cancel event, delete event',
    en: {
      question: 'How do I cancel an event?',
      answer:
        "Open the event and tap “Cancel event” near the end. You see the refund and choose a reason first. Pending bids expire, and bookings that aren't delivered are cancelled and refunded. A delivered booking stands and keeps its deposit. This can't be undone.",
    },
    es: {
      question: '¿Cómo cancelo un evento?',
      answer:
        'Abre el evento y toca «Cancelar evento», hacia el final. Antes ves el reembolso y eliges un motivo. Las ofertas pendientes caducan, y las reservas sin realizar se cancelan y se reembolsan. Una reserva ya realizada sigue en pie y conserva su anticipo. No se puede deshacer.',
    },
  },
  {
    id: 'completeEvent',
    roles: ORGANIZERS,
    screen: 'Home',
    patterns: 'complete event',
    en: {
      question: 'How do I mark an event complete?',
      answer:
        'An event completes by itself once all its bookings have. To finish sooner, open it after it starts and tap “Mark complete”. That takes at least one confirmed or delivered booking. Those are completed, open needs close, and unconfirmed bookings are cancelled and refunded.',
    },
    es: {
      question: '¿Cómo marco un evento como completado?',
      answer:
        'Un evento se completa solo cuando se completan todas sus reservas. Para adelantarlo, ábrelo una vez empezado y toca «Marcar como completado». Hace falta al menos una reserva confirmada o realizada. Esas se completan, las necesidades abiertas se cierran y las reservas sin confirmar se cancelan y se reembolsan.',
    },
  },
  {
    id: 'eventStatus',
    roles: ORGANIZERS,
    screen: 'Home',
    patterns: 'status event, confirm event, see event, where event, event booking status',
    en: {
      question: "What does my event's status mean?",
      answer:
        'An event is “Open” once published, “Booking” after you accept an offer, “Confirmed” when every need is filled and every deposit paid, and “Completed” when all its bookings are. Open it and scroll to “Timeline” for every step, with who took it and when.',
    },
    es: {
      question: '¿Qué significa el estado de mi evento?',
      answer:
        'Un evento está «Abierto» al publicarse, «Reservando» cuando aceptas una oferta, «Confirmado» con todas las necesidades cubiertas y los anticipos pagados, y «Completado» cuando lo están sus reservas. Ábrelo y baja al «Historial» para ver cada paso, quién lo dio y cuándo.',
    },
  },
  {
    id: 'duplicateEvent',
    roles: ORGANIZERS,
    screen: 'Home',
    patterns: 'duplicate, duplicate event, create duplicate event',
    en: {
      question: 'How do I duplicate an event?',
      answer:
        'Open the event and tap “Duplicate as a draft”. The copy has the same details and needs, without the bids or bookings. Check its date, then publish it.',
    },
    es: {
      question: '¿Cómo duplico un evento?',
      answer:
        'Abre el evento y toca «Duplicar como borrador». La copia tiene los mismos datos y necesidades, sin ofertas ni reservas. Revisa la fecha y publícala.',
    },
  },
  {
    id: 'clients',
    roles: ['planner'],
    screen: 'Home',
    patterns: `client, client event, label client, filter client, label client event,
      filter client event, add client event`,
    en: {
      question: 'How do I label events by client?',
      answer:
        'Enter a name under “Client” in the event form. Only you see it. On Home, tap “All clients” and choose one to see only their events.',
    },
    es: {
      question: '¿Cómo etiqueto eventos por cliente?',
      answer:
        'Escribe un nombre en «Cliente», en el formulario del evento. Solo lo ves tú. En Inicio, toca «Todos los clientes» y elige uno para ver solo sus eventos.',
    },
  },
  {
    id: 'interestCount',
    roles: ORGANIZERS,
    screen: 'Home',
    patterns: 'interest, interest event, person interest event, guests visibility event',
    en: {
      question: 'How many people are interested in my event?',
      answer:
        'Open a public event to see how many party seekers have marked interest. You see the count, not their names. They are notified if you move or cancel the event.',
    },
    es: {
      question: '¿A cuánta gente le interesa mi evento?',
      answer:
        'Abre un evento público para ver cuántos buscafiestas han marcado su interés. Ves el número, no sus nombres. Reciben un aviso si cambias la fecha o el lugar, o si lo cancelas.',
    },
  },
];
