/** What a question is about: each concept's comma-separated synonyms, by language. */
export const SUBJECT_CONCEPTS = {
  abuse: {
    en: `abuse, abusive, harass, scam, scammer, fraud, spam, inappropriate, offensive, fake,
      rude, threaten, creepy, bother`,
    es: `acoso, acosar, estafa, fraude, spam, inapropiado, ofensivo, falso, insultar, amenaza,
      molestar`,
  },
  account: { en: 'account, my data', es: 'cuenta, mis datos' },
  address: {
    en: 'address, location, map, pin, place, street, directions, located',
    es: 'dirección, ubicación, mapa, marcador, lugar, calle, cómo llego',
  },
  album: { en: 'album, folder', es: 'álbum, álbumes, carpeta' },
  appearance: {
    en: 'dark, theme, light mode, night mode, appearance',
    es: 'oscuro, tema, modo claro, apariencia, modo noche',
  },
  assistant: {
    en: 'assistant, bot, can you do, you help, are you, help, hello, hi, hey',
    es: 'asistente, bot, puedes hacer, sabes hacer, quién eres, ayuda, hola, buenas',
  },
  atOnce: {
    en: 'at once, in one go, all together, several, multiple, everyone',
    es: 'a la vez, de una vez, de golpe, varios, varias',
  },
  avatar: {
    en: 'avatar, profile photo, profile picture, profile pic, profile image, logo',
    es: 'avatar, foto de perfil, foto del perfil, imagen de perfil, logo',
  },
  balance: {
    en: `balance, rest, remaining, remainder, outstanding, final payment, in full, owe,
      second payment, due, other half`,
    es: 'saldo, resto, restante, lo que falta, pago final, deben, vence',
  },
  bid: {
    en: 'bid, offer, quote, proposal, estimate',
    es: 'oferta, ofertar, puja, pujar, propuesta, cotización, cotizar',
  },
  booking: {
    en: 'booking, bookings, booked, engagement, reservation, hired, contract',
    es: 'reserva, reservas, reservado, contratación, contratado',
  },
  budget: {
    en: 'budget, spend, spent, expenses, committed',
    es: 'presupuesto, gasto, gastado, comprometido',
  },
  bunting: {
    en: 'bunting, app, this work, it work, get started',
    es: 'bunting, app, aplicación, funciona esto',
  },
  calendar: { en: 'calendar, schedule, agenda', es: 'calendario, agenda' },
  calendarFile: {
    en: `ics, ical, google calendar, apple calendar, outlook, phone calendar, phones calendar`,
    es: 'ics, google calendar, calendario de google, outlook, calendario del móvil',
  },
  cap: { en: 'cap, maximum, max, ceiling, limit', es: 'tope, máximo, límite' },
  capacity: {
    en: `capacity, double book, overbook, clash, overlap, conflict, same time, same night,
      same day, simultaneous`,
    es: `capacidad, solapar, coincidir, misma hora, mismo día, mismo tiempo, simultáneo,
      doble reserva, reservas dobles`,
  },
  card: { en: 'card, credit, debit, visa, paypal, cash', es: 'tarjeta, paypal, efectivo' },
  city: { en: 'city, town', es: 'ciudad, pueblo, localidad' },
  client: { en: 'client, customer', es: 'cliente' },
  currency: { en: 'currency, euro, dollar, pound, peso', es: 'moneda, divisa, euro, dólar, peso' },
  date: { en: 'date, time, day, hour', es: 'fecha, hora, día, días, horario' },
  dayOff: {
    en: `vacation, holiday, day off, time off, week off, unavailable, not available,
      availability, available, busy, out of town`,
    es: 'vacaciones, día libre, días libres, disponibilidad, disponible, ocupado',
  },
  deposit: {
    en: 'deposit, down payment, upfront, up front, advance, retainer, put down',
    es: 'anticipo, depósito, señal, adelanto, fianza',
  },
  draft: {
    en: `draft, unfinished, finish later, for later, unpublished, didnt finish, half finished,
      not ready, come back later, continue later`,
    es: 'borrador, más tarde, sin publicar, a medias, sin terminar',
  },
  earnings: {
    en: `earn, earnings, income, revenue, get paid, getting paid, be paid, been paid, pay me,
      paid me, have i made, i made so far`,
    es: 'ingresos, ganancias, ganado, cobrar, cobro, me pagan, me paga',
  },
  email: {
    en: 'email, e mail, email address, e mail address',
    es: 'correo, email, e mail, dirección de correo',
  },
  event: {
    en: 'event, party, block party, wedding, birthday, concert, festival, celebration, listing',
    es: 'evento, fiesta, boda, cumpleaños, concierto, festival, planes',
  },
  fee: {
    en: 'fee, commission, free, subscription, a cut, percentage',
    es: 'comisión, gratis, gratuito, suscripción, cuota',
  },
  gig: { en: 'gig, job, work', es: 'trabajo, bolo, actuación, encargo' },
  guests: { en: 'guest, attendees, headcount', es: 'invitados, asistentes' },
  interest: {
    en: `interest, heart, favorite, favourite, bookmark, rsvp, attend, liked, wishlist,
      unmark, im going, are coming, are going, plan to come`,
    es: 'interés, interesa, interesado, corazón, favorito, asistir, apuntarme, apunto',
  },
  label: { en: 'label, tag', es: 'etiqueta, etiquetar' },
  language: {
    en: 'language, spanish, english, español, translate',
    es: 'idioma, lengua, inglés, español, castellano',
  },
  lineup: {
    en: `lineup, line up, combination, combo, bundle, whole team, cheapest, best rated,
      lowest price`,
    es: 'mi equipo, tu equipo, combinación, más barato, mejor valorados',
  },
  match: {
    en: 'match, algorithm, who gets, who receives',
    es: 'coincidencia, emparejar, algoritmo, quién recibe, a quién llega',
  },
  money: { en: 'money, funds', es: 'dinero, plata' },
  nearby: {
    en: 'near, nearby, around me, close to me, tonight, weekend, local, today',
    es: 'cerca, cercano, esta noche, fin de semana, finde, hoy',
  },
  need: {
    en: `a need, the need, needs, another need, new need, this need, one need, each need,
      per need, service, requirement`,
    es: 'necesidad, servicio',
  },
  notification: {
    en: 'notification, notify, alert, push, bell, mute, reminder, ping',
    es: 'notificación, notificaciones, aviso, avisar, alerta, push, campana, silenciar',
  },
  offline: {
    en: `offline, internet, connection, signal, wifi, wi fi, airplane mode, sync, network`,
    es: 'conexión, internet, offline, cobertura, wifi, sincronizar',
  },
  organizer: {
    en: 'organizer, organizers, organiser, organisers, host, owner',
    es: 'organizador, organizadora, anfitrión',
  },
  password: {
    en: 'password, passcode, pwd, pw, login, log in, sign in',
    es: 'contraseña, clave, iniciar sesión',
  },
  pause: {
    en: `pause, break, snooze, resume, stop getting, stop receiving, no more requests,
      too many requests`,
    es: `pausar, pausa, descanso, reanudar, dejar de recibir, dejo de recibir,
      no quiero recibir, no recibir más`,
  },
  payout: {
    en: `payout, pay out, bank, bank account, iban, cash out, transfer, direct deposit,
      account number, routing number, stripe`,
    es: `transferencia, banco, cuenta bancaria, iban, datos bancarios, mi número de cuenta,
      número de cuenta`,
  },
  permission: {
    en: 'permission, denied, photo access, location access, camera roll, gps',
    es: 'permiso, acceso, denegué, gps',
  },
  person: {
    en: 'person, people, user, someone, somebody, guy',
    es: 'persona, gente, usuario, alguien',
  },
  phone: {
    en: 'phone, mobile, phone number, my number, cell',
    es: 'teléfono, móvil, celular, mi número',
  },
  photo: {
    en: 'photo, picture, pic, image, gallery, portfolio',
    es: 'foto, imagen, imágenes, galería, fotografía, portafolio',
  },
  planning: {
    en: `planning services, planning requests, planning jobs, planning work, as a planner`,
    es: 'servicios de organización, solicitudes de organización, como organizador',
  },
  price: {
    en: 'price, cost, my rate, rates, amount',
    es: 'precio, coste, costo, cuesta, tarifa, importe',
  },
  problem: {
    en: `problem, dispute, complain, complaint, issue, no show, didnt show, never showed,
      didnt turn up, didnt come, never came, doesnt show, went wrong, terrible, bad job,
      unhappy, concede, awful, horrible, poor service, not as agreed, arrived late,
      was late, didnt deliver, never delivered, wasnt delivered`,
    es: `problema, disputa, queja, reclamar, reclamación, no se presentó, no se presenta,
      no vino, no apareció, salió mal, horrible, fatal, llegó tarde, no cumplió`,
  },
  profile: { en: 'profile, bio, name, about me', es: 'perfil, biografía, presentación, nombre' },
  provider: {
    en: `provider, vendor, supplier, performer, bidder, caterer, catering, dj, band,
      photographer, florist, venue, artist, influencer`,
    es: 'proveedor, artista, dj, catering, fotógrafo, banda, florista, influencer',
  },
  radius: {
    en: 'radius, distance, km, mile, far, further, farther, range, area, travel',
    es: 'radio, distancia, km, kilómetros, lejos, zona, área',
  },
  receipt: {
    en: 'receipt, invoice, proof',
    es: 'recibos, un recibo, el recibo, mi recibo, factura, comprobante, justificante',
  },
  refund: {
    en: 'refund, refundable, money back, deposit back, reimburse',
    es: `reembolso, reembolsar, devolución, devolver, devuelven, recupero el, recuperar el,
      recupero mi, recuperar mi`,
  },
  request: {
    en: 'request, lead, enquiry, inquiry, opportunity, home screen, feed',
    es: 'solicitud, solicitudes, petición, pedido',
  },
  review: {
    en: 'review, rate, rating, star, feedback, testimonial, my rating',
    es: `reseña, valorar, valoración, valoraciones, calificar, calificación, opinión,
      opiniones, estrellas, puntuar`,
  },
  role: {
    en: 'role, account type, type of account, become',
    es: 'rol, tipo de cuenta, convertirme, hacerme',
  },
  serviceSettings: { en: 'category, minimum, min', es: 'categoría, mínimo' },
  sideBySide: { en: 'side by side, columns, next to each other', es: 'lado a lado, columnas' },
  status: {
    en: `status, progress, track, tracker, step, stage, timeline, history, mean, what next,
      happens after, now what`,
    es: 'estado, progreso, seguimiento, pasos, historial, significa, ahora qué',
  },
  support: {
    en: `support, human, customer service, customer support, helpdesk, real person, bug,
      crash, privacy policy, terms of service`,
    es: `soporte, atención al cliente, humano, persona real, política de privacidad,
      condiciones de uso`,
  },
  template: {
    en: `template, quick bid, preset, faster, quickly, usual, same terms, each time,
      every time`,
    es: 'plantilla, oferta rápida, rápido, habitual, cada vez',
  },
  thanks: { en: 'thanks, thank, thx, cheers', es: 'gracias' },
  ticket: {
    en: 'ticket, invite, invitation, guest list',
    es: 'entradas, boleto, invitar, invito, invitaciones',
  },
  todo: {
    en: `needs your action, needs my action, todo, to do list, task, attention, waiting on me,
      waiting for me`,
    es: 'requiere tu atención, tareas, pendiente, atención',
  },
  trust: {
    en: 'trust, legit, real, genuine, reliable, safe, secure, reputable',
    es: 'confiar, fiable, real, seguro, confianza, de fiar',
  },
  visibility: {
    en: `private, public, visibility, privacy, who can see, who sees, secret, strangers,
      invite only`,
    es: `privado, público, públicos, visibilidad, privacidad, quién ve, quién puede ver,
      desconocidos`,
  },
  where: { en: 'where, get to the, get there', es: 'dónde' },
};
