import { ROLES } from '../../../../../domain/roles';
import type { Topic } from './topic';

export const ACCOUNT_TOPICS: Topic[] = [
  {
    id: 'overview',
    roles: ROLES,
    screen: 'Home',
    patterns: 'bunting, bunting gig',
    en: {
      question: 'How does Bunting work?',
      answer:
        'Organizers post an event with what it needs. Each need goes to the providers who match it, and they bid. The organizer compares the offers, books and pays a deposit, and both sides follow each step through to a review. Party seekers browse the public events.',
    },
    es: {
      question: '¿Cómo funciona Bunting?',
      answer:
        'Los organizadores publican un evento con lo que necesitan. Cada necesidad llega a los proveedores que encajan, y estos ofertan. El organizador compara, reserva y paga un anticipo, y ambas partes siguen cada paso hasta la reseña. Los buscafiestas exploran los eventos públicos.',
    },
  },
  {
    id: 'notifications',
    roles: ROLES,
    screen: 'Settings',
    patterns: `notification, turnOff notification, change notification, notReceived notification,
      notification message, pause notification, notification bid, notification request`,
    en: {
      question: 'How do I turn notifications on or off?',
      answer:
        'In Settings, “Push notifications” has a switch for each kind. If your phone blocks them, a link there opens its system settings. The list under the bell always shows everything, whatever the switches say.',
    },
    es: {
      question: '¿Cómo activo o desactivo las notificaciones?',
      answer:
        'En Ajustes, «Notificaciones push» tiene un interruptor para cada tipo. Si tu teléfono las bloquea, un enlace abre los ajustes del sistema. La lista de la campana siempre lo muestra todo.',
    },
  },
  {
    id: 'notificationList',
    roles: ROLES,
    screen: 'Notifications',
    patterns: 'see notification, seen notification, browse notification, delete notification',
    en: {
      question: 'Where do I see my notifications?',
      answer:
        "Tap the bell at the top of any tab. Its number counts the unread ones. Tap an entry to open what it's about, or tap “Mark all read”.",
    },
    es: {
      question: '¿Dónde veo mis notificaciones?',
      answer:
        'Toca la campana en la parte superior de cualquier pestaña. Su número indica las no leídas. Toca una para abrirla, o márcalas todas como leídas.',
    },
  },
  {
    id: 'password',
    roles: ROLES,
    screen: 'ChangePassword',
    patterns: 'password, change password, forget password',
    en: {
      question: 'How do I change my password?',
      answer:
        'In Settings, tap “Change password” and enter your current and new ones. If you have forgotten it, sign out and tap “Forgot password?” on the sign-in screen to get a reset link by e-mail.',
    },
    es: {
      question: '¿Cómo cambio mi contraseña?',
      answer:
        'En Ajustes, toca «Cambiar contraseña» y escribe la actual y la nueva. Si no la recuerdas, cierra sesión y toca «¿Has olvidado la contraseña?» al iniciar sesión para recibir un enlace por correo.',
    },
  },
  {
    id: 'verifyPhone',
    roles: ROLES,
    screen: 'VerifyPhone',
    patterns: `verify, phone, verify phone, change phone, add phone, delete phone, verify account,
      verify profile`,
    en: {
      question: 'How do I verify my phone?',
      answer:
        "In Settings, tap “Verify phone”, enter your mobile number, tap “Send code” and type the code from the text. Your profile then shows “Phone verified”. It's optional, and the number stays private.",
    },
    es: {
      question: '¿Cómo verifico mi teléfono?',
      answer:
        'En Ajustes, toca «Verificar teléfono», escribe tu móvil, toca «Enviar código» e introduce el código del SMS. Tu perfil mostrará «Teléfono verificado». Es opcional, y el número es privado.',
    },
  },
  {
    id: 'roleAndEmail',
    roles: ROLES,
    screen: 'Settings',
    patterns: `role, email, change role, change email, role provider, role organizer,
      change account`,
    en: {
      question: 'Can I change my role or e-mail?',
      answer:
        'No, both are fixed at sign-up. To use Bunting in another role or with another address, sign out and create a new account with a different e-mail.',
    },
    es: {
      question: '¿Puedo cambiar mi rol o mi correo?',
      answer:
        'No, ambos quedan fijados al registrarte. Para usar Bunting con otro rol u otra dirección, cierra sesión y crea una cuenta nueva con otro correo.',
    },
  },
  {
    id: 'display',
    roles: ROLES,
    screen: 'Settings',
    patterns: `language, appearance, change language, change appearance, bunting language,
      bunting appearance, turnOff appearance`,
    en: {
      question: 'How do I change the language or theme?',
      answer:
        'In Settings, under “Display”, set “Language” to English or Español, and “Appearance” to “System”, “Light” or “Dark”.',
    },
    es: {
      question: '¿Cómo cambio el idioma o el tema?',
      answer:
        'En Ajustes, dentro de «Pantalla», elige English o Español en «Idioma», y «Sistema», «Claro» u «Oscuro» en «Apariencia».',
    },
  },
  {
    id: 'offline',
    roles: ROLES,
    screen: 'Home',
    patterns: `offline, offline gig, offline bunting, offline bid, offline pay, notReceived offline`,
    en: {
      question: 'What works offline?',
      answer:
        "Lists and details that you have opened stay readable. Drafts, messages and interest marks are kept on your phone and sent when you're back online. Publishing, bidding, accepting and paying need a connection.",
    },
    es: {
      question: '¿Qué funciona sin conexión?',
      answer:
        'Puedes leer las listas y los detalles que ya abriste. Los borradores, mensajes y marcas de interés se guardan en el teléfono y se envían al volver la conexión. Publicar, ofertar, aceptar y pagar requieren conexión.',
    },
  },
  {
    id: 'signOut',
    roles: ROLES,
    screen: 'Settings',
    patterns: 'signOut, signOut account, signOut bunting',
    en: {
      question: 'How do I sign out?',
      answer:
        "Tap “Sign out” at the end of Settings. It clears your saved lists and half-typed forms from this phone, and warns you first if anything hasn't synced.",
    },
    es: {
      question: '¿Cómo cierro sesión?',
      answer:
        'Toca «Cerrar sesión» al final de Ajustes. Se borran de este teléfono las listas guardadas y los formularios a medias, y antes te avisamos si algo no se ha sincronizado.',
    },
  },
  {
    id: 'deleteAccount',
    roles: ROLES,
    screen: 'DeleteAccount',
    patterns: 'delete account, cancel account, delete profile, unregister, unregister bunting',
    en: {
      question: 'How do I delete my account?',
      answer:
        "Tap “Delete account” at the end of Settings and enter your password. Your profile and photos are erased, and your open events, bids and undelivered bookings are cancelled, with refunds. Payment records are kept for accounting. This can't be undone.",
    },
    es: {
      question: '¿Cómo elimino mi cuenta?',
      answer:
        'Toca «Eliminar cuenta» al final de Ajustes y escribe tu contraseña. Se borran tu perfil y tus fotos, y se cancelan tus eventos, ofertas y reservas sin realizar, con sus reembolsos. Los pagos se conservan por contabilidad. No se puede deshacer.',
    },
  },
  {
    id: 'support',
    roles: ROLES,
    screen: 'Settings',
    patterns: `support, message support, report support, message bunting, problem bunting,
      support bunting`,
    en: {
      question: 'How do I contact support?',
      answer:
        'In Settings, under “Help”, tap “Contact support” to write to the team. The terms of service and the privacy policy are there too.',
    },
    es: {
      question: '¿Cómo contacto con soporte?',
      answer:
        'En Ajustes, dentro de «Ayuda», toca «Contactar con soporte» para escribir al equipo. Ahí están también las condiciones de uso y la política de privacidad.',
    },
  },
];
