import { BIDDERS, ORGANIZERS, TRADERS } from '../../../../../domain/roles';
import { DAY, HOUR } from '../../../../../domain/time';
import {
  AUTO_COMPLETE_AFTER,
  LATE_REFUND_HOLD,
  REVIEWS_HIDDEN_FOR,
} from '../../../../../domain/workflow';
import type { Topic } from './topic';

export const BOOKING_TOPICS: Topic[] = [
  {
    id: 'bookingSteps',
    roles: TRADERS,
    screen: 'Bookings',
    patterns: `booking, status, status booking, see booking, status gig, status pay deposit,
      status accept`,
    en: {
      question: 'How do I track a booking?',
      answer:
        "Open it from “Bookings”. The tracker has five steps: accepted, deposit paid, confirmed, delivered and completed. The organizer pays the deposit, the provider confirms and later delivers, and the organizer confirms completion. When it's your turn, the button is at the bottom.",
    },
    es: {
      question: '¿Cómo sigo el estado de una reserva?',
      answer:
        'Ábrela desde «Reservas». Tiene cinco pasos: aceptada, anticipo pagado, confirmada, realizada y completada. El organizador paga el anticipo, el proveedor confirma y luego realiza el servicio, y el organizador la da por completada. Cuando te toca, el botón está abajo.',
    },
  },
  {
    id: 'confirmBooking',
    roles: BIDDERS,
    screen: 'Bookings',
    patterns: 'confirm, confirm booking, confirm gig, confirm deposit',
    en: {
      question: 'How do I confirm a booking?',
      answer:
        "Once the organizer has paid the deposit, open the booking and tap “Confirm booking” to say that you'll be there. If the deposit isn't paid, you can cancel at any time.",
    },
    es: {
      question: '¿Cómo confirmo una reserva?',
      answer:
        'Cuando el organizador haya pagado el anticipo, abre la reserva y toca «Confirmar reserva» para decir que irás. Si no paga el anticipo, puedes cancelar cuando quieras.',
    },
  },
  {
    id: 'markDelivered',
    roles: BIDDERS,
    screen: 'Bookings',
    patterns: `deliver, complete, deliver gig, deliver booking, complete gig, complete booking,
      complete event, complete need, organizer confirm`,
    en: {
      question: 'How do I mark my work delivered?',
      answer: `Open the booking and tap “Mark delivered”. The button opens when the event starts. The balance then falls due, and the organizer confirms completion. If they do nothing, the booking completes by itself after ${AUTO_COMPLETE_AFTER / DAY} days.`,
    },
    es: {
      question: '¿Cómo marco mi trabajo como realizado?',
      answer: `Abre la reserva y toca «Marcar como realizada». El botón se activa cuando empieza el evento. Entonces vence el saldo y el organizador la da por completada. Si no hace nada, se completa sola a los ${AUTO_COMPLETE_AFTER / DAY} días.`,
    },
  },
  {
    id: 'confirmComplete',
    roles: ORGANIZERS,
    screen: 'Bookings',
    patterns: `complete, deliver, confirm complete, complete booking, complete gig,
      complete provider, confirm deliver, deliver provider, confirmComplete,
      confirmComplete booking`,
    en: {
      question: 'How do I confirm that a job is complete?',
      answer: `After the provider marks the work delivered, open the booking and tap “Confirm complete”. If you do nothing, it completes by itself after ${AUTO_COMPLETE_AFTER / DAY} days. If something went wrong, tap “Report a problem” before it completes.`,
    },
    es: {
      question: '¿Cómo doy por completada una reserva?',
      answer: `Cuando el proveedor la marque como realizada, abre la reserva y toca «Dar por completada». Si no haces nada, se completa sola a los ${AUTO_COMPLETE_AFTER / DAY} días. Si algo fue mal, toca «Comunicar un problema» antes de que se complete.`,
    },
  },
  {
    id: 'cancelBooking',
    roles: TRADERS,
    screen: 'Bookings',
    patterns: `cancel, cancel booking, cancel provider, cancel provider event, cancel gig,
      delete booking, withdraw booking, change provider, organizer cancel, client cancel,
      withdraw accept, delete provider`,
    en: {
      question: 'How do I cancel a booking?',
      answer:
        "Open the booking, tap “Cancel booking” and choose a reason. Either side can, until it's delivered. The deposit goes back to the organizer, the need reopens and earlier bidders are invited to bid again.",
    },
    es: {
      question: '¿Cómo cancelo una reserva?',
      answer:
        'Abre la reserva, toca «Cancelar reserva» y elige un motivo. Cualquiera de las partes puede hacerlo hasta que se realice. El anticipo vuelve al organizador, la necesidad se reabre y se invita de nuevo a quienes ofertaron.',
    },
  },
  {
    id: 'reportProblem',
    roles: TRADERS,
    screen: 'Bookings',
    patterns: `problem, report problem, problem provider, problem booking, problem organizer,
      problem gig, problem event, withdraw problem`,
    en: {
      question: 'How do I report a problem with a booking?',
      answer: `On a delivered booking, tap “Report a problem”. Completion and the balance wait until the reporter withdraws, the other side concedes or Bunting decides: either the money stays or it's refunded in full. Before delivery, as with a no-show, use “Cancel booking”. A provider can also report for ${LATE_REFUND_HOLD / HOUR} hours if the organizer cancels after the event began.`,
    },
    es: {
      question: '¿Cómo comunico un problema con una reserva?',
      answer: `En una reserva realizada, toca «Comunicar un problema». El cierre y el saldo esperan hasta que se retire, la otra parte dé la razón o Bunting decida: el dinero se queda o se reembolsa entero. Antes de realizarse, como si alguien no se presenta, usa «Cancelar reserva». El proveedor también tiene ${LATE_REFUND_HOLD / HOUR} horas para comunicarlo si le cancelan con el evento empezado.`,
    },
  },
  {
    id: 'reviews',
    roles: TRADERS,
    screen: 'Bookings',
    patterns: `review, review provider, review organizer, review client, review booking,
      change review, delete review, see review, message review, notReceived review`,
    en: {
      question: 'How do reviews work?',
      answer: `When a booking is completed, open it and tap “Write a review”. Each side writes one, and it can't be changed. Reviews stay hidden until both are in or ${REVIEWS_HIDDEN_FOR / DAY} days have passed. Then they show on the profile and count towards its rating.`,
    },
    es: {
      question: '¿Cómo funcionan las reseñas?',
      answer: `Cuando una reserva se complete, ábrela y toca «Escribir una reseña». Cada parte escribe una, y no se puede cambiar. Quedan ocultas hasta que estén las dos o pasen ${REVIEWS_HIDDEN_FOR / DAY} días. Después aparecen en el perfil y cuentan para la valoración.`,
    },
  },
  {
    id: 'messages',
    roles: TRADERS,
    screen: 'Messages',
    patterns: `message, message provider, message organizer, message client, message person,
      respond message, see message, send message`,
    en: {
      question: 'How do I send a message?',
      answer:
        'A chat opens with each bid and carries on through the booking. Organizers tap “Message” on an offer, and providers tap “Message the organizer” on their bid. All your chats are in the “Messages” tab.',
    },
    es: {
      question: '¿Cómo envío un mensaje?',
      answer:
        'Cada oferta abre un chat, que continúa durante la reserva. El organizador toca «Mensaje» en una oferta, y el proveedor toca «Escribir al organizador» en la suya. Todos tus chats están en la pestaña «Mensajes».',
    },
  },
  {
    id: 'needsYourAction',
    roles: TRADERS,
    screen: 'Home',
    patterns: 'todo, see todo, todo need',
    en: {
      question: 'What needs my attention?',
      answer:
        '“Needs your action”, at the top of Home, gathers what is waiting for you across events: offers, counter-offers, payments, confirmations, deliveries and reviews. Tap a line to deal with it. It shows only while something is waiting.',
    },
    es: {
      question: '¿Qué tareas tengo pendientes?',
      answer:
        '«Requiere tu atención», al principio de Inicio, reúne lo que te espera en todos tus eventos: ofertas, contraofertas, pagos, confirmaciones, entregas y reseñas. Toca una línea para resolverla. Solo aparece si hay algo pendiente.',
    },
  },
  {
    id: 'shareBooking',
    roles: TRADERS,
    screen: 'Bookings',
    patterns: `share, share booking, share gig, calendarFile, add calendarFile,
      calendarFile booking, calendarFile event, add calendar, add booking calendar,
      add event calendar, export calendar, offline calendar`,
    en: {
      question: 'How do I share a booking or add it to my calendar?',
      answer:
        "Open the booking and scroll to the end. “Share summary” sends its details through your phone's share sheet, and “Add to calendar” makes a file for your calendar app.",
    },
    es: {
      question: '¿Cómo comparto una reserva o la añado a mi calendario?',
      answer:
        'Abre la reserva y baja hasta el final. «Compartir resumen» envía sus datos con el menú de compartir del teléfono, y «Añadir al calendario» crea un archivo para tu aplicación de calendario.',
    },
  },
];
