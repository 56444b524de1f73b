import { PHOTO_LIMITS } from '../../../../../domain/actions/photos';
import { BIDDERS, ROLES } from '../../../../../domain/roles';
import type { Topic } from './topic';

export const PROFILE_TOPICS: Topic[] = [
  {
    id: 'editProfile',
    roles: ROLES,
    screen: 'EditProfile',
    patterns: `profile, avatar, city, change profile, change avatar, add avatar, delete avatar,
      change city, move city, city event, change photo`,
    en: {
      question: 'How do I edit my profile?',
      answer:
        'Open the “Profile” tab and tap “Edit profile” to change your photo, display name, bio or city, then tap “Save”. Others see your town, never your address, e-mail or phone number.',
    },
    es: {
      question: '¿Cómo edito mi perfil?',
      answer:
        'Abre la pestaña «Perfil» y toca «Editar perfil» para cambiar tu foto, nombre, presentación o ciudad, y luego «Guardar». Los demás ven tu localidad, nunca tu dirección, correo ni teléfono.',
    },
  },
  {
    id: 'addPhotos',
    roles: BIDDERS,
    screen: 'Profile',
    patterns: 'photo, add photo, add photo profile, photo gig, publish photo, photo cap',
    en: {
      question: 'How do I add photos of my work?',
      answer: `In the “Profile” tab, open “Photos and reviews” and tap “Add photos”. Choose up to ${PHOTO_LIMITS.atOnce} at a time, each up to ${PHOTO_LIMITS.megabytes} MB. They go into the gallery or the album that is open. A profile holds ${PHOTO_LIMITS.photos} photos.`,
    },
    es: {
      question: '¿Cómo añado fotos de mi trabajo?',
      answer: `En la pestaña «Perfil», abre «Fotos y reseñas» y toca «Añadir fotos». Elige hasta ${PHOTO_LIMITS.atOnce} a la vez, de ${PHOTO_LIMITS.megabytes} MB como máximo. Van a la galería o al álbum que esté abierto. Un perfil admite ${PHOTO_LIMITS.photos} fotos.`,
    },
  },
  {
    id: 'albums',
    roles: BIDDERS,
    screen: 'Profile',
    patterns: `album, create album, change album, delete album, album photo, create photo,
      notReceived photo`,
    en: {
      question: 'How do albums work?',
      answer: `In “Photos and reviews”, tap “New album”. Its photos show only in its own tab, never in the main gallery. With an album open, you can “Rename album” or “Delete album”, which asks whether to keep its photos. You can have ${PHOTO_LIMITS.albums} albums.`,
    },
    es: {
      question: '¿Cómo funcionan los álbumes?',
      answer: `En «Fotos y reseñas», toca «Nuevo álbum». Sus fotos solo aparecen en su pestaña, nunca en la galería. Con un álbum abierto tienes «Renombrar álbum» y «Eliminar álbum», que pregunta si conservas sus fotos. Puedes tener ${PHOTO_LIMITS.albums} álbumes.`,
    },
  },
  {
    id: 'managePhotos',
    roles: BIDDERS,
    screen: 'Profile',
    patterns: `move photo, delete photo, move photo album, delete photo album, delete photo profile`,
    en: {
      question: 'How do I move or delete a photo?',
      answer:
        'In “Photos and reviews”, tap the photo to open it full screen. “Move photo” files it in an album or the gallery, and “Delete photo” removes it for good.',
    },
    es: {
      question: '¿Cómo muevo o elimino una foto?',
      answer:
        'En «Fotos y reseñas», toca la foto para verla a pantalla completa. «Mover foto» la lleva a un álbum o a la galería, y «Eliminar foto» la borra para siempre.',
    },
  },
  {
    id: 'permissions',
    roles: ROLES,
    screen: 'Settings',
    patterns: `permission, permission photo, permission address, permission decline,
      notAllowed add photo, fail add photo`,
    en: {
      question: 'What if I denied a permission?',
      answer:
        'Without photo access, uploads are blocked until you allow it: tap “Open system settings” on the message. Without location access, you can still search for a place. Without notifications, the list under the bell still fills.',
    },
    es: {
      question: '¿Y si denegué un permiso?',
      answer:
        'Sin acceso a las fotos no puedes subirlas hasta que lo permitas: toca «Abrir los ajustes del sistema» en el aviso. Sin acceso a la ubicación puedes seguir buscando lugares. Sin notificaciones, la lista de la campana se sigue llenando.',
    },
  },
  {
    id: 'block',
    roles: ROLES,
    screen: 'BlockedPeople',
    patterns: `block, unblock, block person, block provider, block organizer, block client,
      block message, unblock person`,
    en: {
      question: 'How do I block someone?',
      answer:
        "Tap the flag on their profile or in your chat, and block them. You won't be matched and can't message each other, but a booking between you stands until one of you cancels it. To undo it, open “Blocked people” in Settings and tap “Unblock”.",
    },
    es: {
      question: '¿Cómo bloqueo a alguien?',
      answer:
        'Toca la bandera en su perfil o en el chat y elige «Bloquear». No habrá solicitudes ni mensajes con esa persona, pero una reserva sigue en pie hasta que alguien la cancele. Para deshacerlo, abre «Personas bloqueadas» en Ajustes y toca «Desbloquear».',
    },
  },
  {
    id: 'report',
    roles: ROLES,
    screen: 'BlockedPeople',
    patterns: `report, abuse, report abuse, report person, report photo, report message,
      report event, report profile, report provider, report organizer, abuse message,
      abuse person, abuse photo, abuse provider, abuse event`,
    en: {
      question: 'How do I report someone?',
      answer:
        "Tap the flag on a profile, photo, event or chat, or tap a message that you received. Choose what's wrong and tap “Send report”. Only the Bunting team sees it, and the person isn't told who sent it. You can block them from the same place.",
    },
    es: {
      question: '¿Cómo denuncio a alguien?',
      answer:
        'Toca la bandera de un perfil, una foto, un evento o un chat, o toca un mensaje recibido. Elige qué ocurre y toca «Enviar denuncia». Solo la ve el equipo de Bunting, y la persona no sabe quién la envió. Desde ahí también puedes bloquearla.',
    },
  },
];
