/** What a question asks to do: each concept's comma-separated synonyms, by language. */
export const ACTION_CONCEPTS = {
  accept: { en: 'accept, agree, approve, say yes, go with, award', es: 'aceptar, acepto, aprobar' },
  add: {
    en: 'add, another, extra, additional, include, attach, put, upload, forgot to add',
    es: 'añadir, agregar, incluir, subir, subo, cargar, poner, pongo, meter',
  },
  block: {
    en: `block, ban, blacklist, stop someone, stop a user, make it stop, leave me alone,
      keeps messaging, stop messaging, black out, blackout`,
    es: 'bloquear, bloqueo, vetar, deje de escribirme',
  },
  browse: {
    en: `browse, find, search, look for, discover, explore, whats on, going on, happening`,
    es: 'buscar, encontrar, encuentro, descubrir, explorar, que hay',
  },
  cancel: {
    en: `cancel, cancellation, call off, back out, pull out, drop out, bail, get out of,
      cant make it, cant do, sick, scrap, fire, is off, not happening, no longer happening,
      thing off, call it off, calling it off, event down, listing down, it down, unpublish`,
    es: 'cancelar, cancelación, anular, suspender, echarme atrás, no puedo ir, enfermo',
  },
  change: {
    en: `change, edit, update, modify, revise, adjust, alter, fix, correct, amend, switch,
      rename, wrong, mistake, typo, increase, raise, widen, expand, extend, lower, reduce,
      decrease`,
    es: `cambiar, cambio, editar, modificar, actualizar, corregir, corrijo, ajustar,
      renombrar, ampliar, aumentar, equivoqué, modifico, modifique, bajar, reducir`,
  },
  choose: {
    en: 'choose, pick, select, decide',
    es: 'elegir, elijo, escoger, escojo, seleccionar, decidir',
  },
  compare: { en: 'compare, comparison, sort, versus, vs', es: 'comparar, comparación, ordenar' },
  complete: {
    en: 'complete, completion, finish, done, wrap up, is over, ended, close out',
    es: 'completar, terminar, finalizar, acabar',
  },
  confirm: { en: 'confirm, confirmation', es: 'confirmar, confirmación' },
  confirmComplete: {
    en: 'confirm complete, auto complete, sign off on',
    es: 'dar por completada, doy por completada',
  },
  create: {
    en: `create, make, new, start, set up, setup, plan, organize, organise, throw, hosting,
      steps to`,
    es: `crear, creo, nuevo, nueva, organizar, organizo, empezar, planear, montar, configurar`,
  },
  decline: {
    en: 'decline, reject, turn down, refuse, say no, deny, pass on, dont want, dont like',
    es: 'rechazar, declinar, decir que no, no quiero, no me gusta',
  },
  delete: {
    en: 'delete, remove, erase, get rid, take down, close, deactivate, wipe, drop',
    es: 'eliminar, borrar, quitar, cerrar, cierro, suprimir',
  },
  deliver: { en: 'deliver, delivery', es: 'entregar, entrega, realizada, realizado' },
  dismiss: {
    en: 'dismiss, hide, ignore, archive, not interested, restore',
    es: 'descartar, ocultar, ignorar, archivar, no me interesa, no me interesan',
  },
  duplicate: {
    en: `duplicate, copy, clone, repeat, reuse, recurring, same again, same event, same party,
      again next, last years, previous event`,
    es: 'duplicar, copiar, clonar, repetir, repito, reutilizar, evento anterior',
  },
  export: {
    en: `export, download, csv, spreadsheet, excel, accountant, accounting, tax, bookkeeping,
      statement`,
    es: `exportar, descargar, csv, excel, contable, gestor, contabilidad, impuestos,
      hoja de cálculo`,
  },
  fail: {
    en: `fail, error, go through, not working, doesnt work, wont work, stuck, bounced, twice`,
    es: 'fallar, fallo, error, no funciona, dos veces',
  },
  filter: { en: 'filter, narrow, only show, only see', es: 'filtrar, filtro' },
  forget: {
    en: 'forgot, forget, reset, lost, remember, recover',
    es: 'olvidar, olvidé, restablecer, recuerdo',
  },
  hire: { en: 'hire, book, reserve', es: 'contratar, contrato, reservar, reservo' },
  message: {
    en: `message, chat, talk, contact, text, dm, msg, speak, write to, reach out,
      get in touch, communicate, conversation, ask, question, inbox`,
    es: `mensaje, chat, chatear, hablar, contactar, escribir, comunicarme, conversación,
      preguntar`,
  },
  move: {
    en: `move, reschedule, postpone, relocate, push back, shift, push the, push our, push my,
      push it, delay, bring forward`,
    es: 'mover, muevo, aplazar, posponer, pospongo, retrasar, reprogramar, trasladar',
  },
  negotiate: {
    en: `negotiate, counter, counteroffer, counter offer, haggle, bargain, discount,
      better price, lower price, too expensive, too high, cheaper, propose, for less,
      come down, lower their, lower his, lower her, lower the`,
    es: `negociar, contraoferta, regatear, descuento, rebaja, muy caro, proponer, propongo,
      precio más bajo, deje más barato, baje el precio, bajar el precio`,
  },
  notAllowed: {
    en: 'cant, cannot, unable, disabled, greyed, grayed, wont let',
    es: 'no puedo, no me deja, deshabilitado',
  },
  notReceived: {
    en: `no, not getting, not receiving, not seeing, dont get, dont see, dont i get,
      dont i see, havent, nobody, no one, none, nothing, zero, empty, more, arent, isnt,
      hasnt, has anyone, didnt get`,
    es: `no recibo, no me llegan, no me llega, no llegan, no tengo, no veo, no hay,
      no me salen, no me aparecen, nadie, ninguna, ningún, vacío, más`,
  },
  pay: {
    en: 'pay, paid, payment, charge, checkout, settle',
    es: 'pagar, pago, cobrado, cobraron, abonar, cargo',
  },
  publish: {
    en: 'publish, post, go live, send out',
    es: 'publicar, publico un, publico mi, publico el, lanzar',
  },
  reconfirm: {
    en: 'reconfirm, reconfirmation, confirm again',
    es: 'reconfirmar, reconfirmación, volver a confirmar',
  },
  report: { en: 'report, flag', es: 'denunciar, denuncia, reportar, comunicar' },
  respond: { en: 'respond, answer, reply', es: 'responder, contestar' },
  save: { en: 'save, keep', es: 'guardar' },
  see: {
    en: 'see, view, show, look at, check, list, visible, access',
    es: 'ver, veo, ve, ven, vea, vean, mirar, mostrar, consultar, revisar, visible',
  },
  seen: { en: 'seen, saw, viewed, looked at, opened, read', es: 'visto, vista, vio, leído, leyó' },
  send: {
    en: 'send, apply, submit, place a, put in',
    es: 'enviar, mandar, presentar, postular, hago una, hacer una',
  },
  share: { en: 'share, forward, whatsapp, summary', es: 'compartir, reenviar, whatsapp, resumen' },
  signOut: {
    en: 'sign out, log out, logout, signout, log off, sign off',
    es: `cerrar sesión, cierro sesión, cerrar la sesión, cierro la sesión, cerrar mi sesión,
      salir de, salgo de, desconectar`,
  },
  turnOff: {
    en: 'turn off, turn on, switch off, disable, enable, stop, silence',
    es: 'desactivar, activar, apagar, parar',
  },
  unblock: { en: 'unblock, unban', es: 'desbloquear' },
  unregister: {
    en: 'leave bunting, quit, unsubscribe',
    es: 'darme de baja, doy de baja, dar de baja',
  },
  verify: {
    en: 'verify, verification, badge, code, sms, otp',
    es: 'verificar, verificación, código, sms, insignia',
  },
  // No topic uses this concept. It keeps the verb "need" apart from an event's needs.
  want: { en: 'need, needed', es: 'necesito, necesitamos, necesita, recibir, recibo' },
  win: {
    en: `win, won, got the job, got the gig, chosen, picked me, hear back, heard back,
      my bid accepted, my offer accepted, accept my bid, accept my offer`,
    es: 'he ganado la, me han elegido, me eligieron, me aceptaron',
  },
  withdraw: {
    en: 'withdraw, retract, take back, undo, pull, rescind, revoke',
    es: 'retirar, deshacer',
  },
};
