import type { Language } from '../../../domain/model/people';

const en = {
  greeting: 'Hi! Ask me how anything in Bunting works, or pick a topic.',
  thanks: "You're welcome!",
  unknown: "I don't know that one. Try other words, or pick one of these topics.",
  organizersOnly:
    'Only event owners and professional planners can plan and manage events. For that, create a second account with one of those roles. Here is what I can help you with.',
  providersOnly:
    'That is for providers: performers, vendors, venues and influencers. Here is what I can help you with.',
  tradersOnly:
    'That is for organizers and the providers they book. Here is what I can help you with.',
  plannersOnly: 'That is for professional planners. Here is what I can help you with.',
  seekersOnly: 'That is for party seekers. Here is what I can help you with.',
  describeEvent:
    'Tell me the kind of event and anything you know of its guests, budget and services. For example: birthday for 30 in our backyard, $1,500, with a taco truck.',
  drafted:
    "Here's a list to start from. Tap a need to edit it, or tell me what to add or leave out.",
  revised: "I've updated the list.",
  unchanged:
    'That changes nothing in the list. Tap a need to edit it, or name a service to add or leave out.',
  guestCountRequired:
    'To turn a price per guest into caps, send it with the guest count, such as: 80 guests at 50 per head.',
};

const es: typeof en = {
  greeting: '¡Hola! Pregúntame cómo funciona cualquier cosa de Bunting, o elige un tema.',
  thanks: '¡De nada!',
  unknown: 'Eso no lo sé. Prueba con otras palabras o elige uno de estos temas.',
  organizersOnly:
    'Solo los anfitriones y los organizadores profesionales pueden planear y gestionar eventos. Para eso, crea otra cuenta con uno de esos roles. Puedo ayudarte con esto.',
  providersOnly:
    'Eso es para quienes ofrecen servicios: artistas, proveedores, espacios e influencers. Puedo ayudarte con esto.',
  tradersOnly: 'Eso es para los organizadores y sus proveedores. Puedo ayudarte con esto.',
  plannersOnly: 'Eso es para los organizadores profesionales. Puedo ayudarte con esto.',
  seekersOnly: 'Eso es para los buscafiestas. Puedo ayudarte con esto.',
  describeEvent:
    'Dime el tipo de evento y lo que sepas de invitados, presupuesto y servicios. Por ejemplo: cumpleaños para 30 en casa, 1.500 €, con un mago.',
  drafted:
    'Aquí tienes una lista para empezar. Toca una necesidad para editarla, o dime qué añadir o quitar.',
  revised: 'He actualizado la lista.',
  unchanged:
    'Eso no cambia la lista. Toca una necesidad para editarla, o dime un servicio que añadir o quitar.',
  guestCountRequired:
    'Para convertir un precio por invitado en topes, envíalo con el número de invitados, por ejemplo: 80 invitados a 50 por persona.',
};

export const REPLY_TEXTS: Record<Language, typeof en> = { en, es };
