import { DEPOSIT_PERCENT } from '../../../../../domain/money';
import { BIDDERS, ORGANIZERS, ROLES, TRADERS } from '../../../../../domain/roles';
import { HOUR } from '../../../../../domain/time';
import { LATE_REFUND_HOLD } from '../../../../../domain/workflow';
import type { Topic } from './topic';

export const PAYMENT_TOPICS: Topic[] = [
  {
    id: 'payDeposit',
    roles: ORGANIZERS,
    screen: 'Bookings',
    patterns: `pay, deposit, card, pay deposit, pay provider, pay card, pay booking, trust pay,
      trust card, add card`,
    en: {
      question: 'How do I pay the deposit?',
      answer: `The deposit is ${DEPOSIT_PERCENT}% of the agreed price. Pay it right after you accept an offer, or open the booking later and tap “Pay deposit”. The rest is due after delivery. Your card details go only to the payment service.`,
    },
    es: {
      question: '¿Cómo pago el anticipo?',
      answer: `El anticipo es el ${DEPOSIT_PERCENT} % del precio acordado. Págalo justo al aceptar una oferta, o abre la reserva más tarde y toca «Pagar anticipo». El resto se paga tras el servicio. Los datos de tu tarjeta solo van al servicio de pago.`,
    },
  },
  {
    id: 'payBalance',
    roles: ORGANIZERS,
    screen: 'Bookings',
    patterns: 'balance, pay balance, pay balance provider, balance money, balance price',
    en: {
      question: 'When do I pay the balance?',
      answer: `The other ${100 - DEPOSIT_PERCENT}% is due once the provider has delivered. Open the booking and tap “Pay balance”. In “Bookings”, “Balance due” lists what is still unpaid. A reported problem puts the balance on hold.`,
    },
    es: {
      question: '¿Cuándo pago el saldo?',
      answer: `El ${100 - DEPOSIT_PERCENT} % restante vence cuando el proveedor realiza el servicio. Abre la reserva y toca «Pagar saldo». En «Reservas», «Saldo pendiente» muestra lo que falta por pagar. Un problema comunicado deja el saldo en espera.`,
    },
  },
  {
    id: 'failedPayment',
    roles: ORGANIZERS,
    screen: 'Bookings',
    patterns: 'pay fail, card fail, deposit fail, card decline, pay decline, notAllowed pay',
    en: {
      question: 'What if my payment fails?',
      answer:
        "A failed payment shows its reason and charges nothing, so you can try again, with another card if needed. If it says “Your payment isn't confirmed yet”, don't pay again: Bunting keeps checking. A payment that arrives when nothing is due is refunded.",
    },
    es: {
      question: '¿Y si mi pago falla?',
      answer:
        'Un pago fallido muestra el motivo y no cobra nada, así que puedes reintentarlo, con otra tarjeta si hace falta. Si indica que aún no está confirmado, no pagues otra vez: Bunting sigue comprobándolo. Un pago que llega cuando no se debe nada se reembolsa.',
    },
  },
  {
    id: 'refunds',
    roles: TRADERS,
    screen: 'Bookings',
    patterns: `refund, refund deposit, refund cancel, refund money, refund cancel event,
      refund cancel provider, refund cancel booking, deposit cancel, status refund`,
    en: {
      question: 'How do refunds work?',
      answer: `Cancelling a booking or event before delivery refunds the deposit in full, to the card that paid it. The booking shows “Refund pending” until the payment service confirms. If the organizer cancels a confirmed booking after the event began, the refund waits ${LATE_REFUND_HOLD / HOUR} hours in case the provider reports a problem.`,
    },
    es: {
      question: '¿Cómo funcionan los reembolsos?',
      answer: `Cancelar una reserva o un evento antes del servicio devuelve el anticipo entero a la tarjeta que lo pagó. La reserva indica «Reembolso pendiente» hasta que el servicio de pago lo confirma. Si el organizador cancela una reserva confirmada con el evento empezado, el reembolso espera ${LATE_REFUND_HOLD / HOUR} horas por si el proveedor comunica un problema.`,
    },
  },
  {
    id: 'eventBudget',
    roles: ORGANIZERS,
    screen: 'Home',
    patterns: `budget, money, budget event, see budget, status budget, budget money, see pay,
      status pay`,
    en: {
      question: 'How do I track my budget?',
      answer:
        'Open the event and tap “Budget and payments”. It shows what is committed, paid, refunded and due, and how much of the budget is left. You set the budget in the event form.',
    },
    es: {
      question: '¿Cómo controlo mi presupuesto?',
      answer:
        'Abre el evento y toca «Presupuesto y pagos». Verás lo comprometido, pagado, reembolsado y por pagar, y cuánto presupuesto queda. El presupuesto se indica en el formulario del evento.',
    },
  },
  {
    id: 'organizerRecords',
    roles: ORGANIZERS,
    screen: 'Home',
    patterns: 'export, receipt, export pay, receipt pay, receipt deposit, export receipt',
    en: {
      question: 'How do I get receipts or export payments?',
      answer:
        'A receipt is e-mailed to you after each payment. For a spreadsheet, open the event, tap “Budget and payments”, then “Export payments (CSV)”.',
    },
    es: {
      question: '¿Cómo obtengo recibos o exporto los pagos?',
      answer:
        'Tras cada pago te llega un recibo por correo. Para una hoja de cálculo, abre el evento, toca «Presupuesto y pagos» y luego «Exportar pagos (CSV)».',
    },
  },
  {
    id: 'earnings',
    roles: BIDDERS,
    screen: 'Earnings',
    patterns: `earnings, pay, money, deposit, balance, see earnings, earnings money, earnings gig,
      earnings balance, organizer pay, client pay, pay balance`,
    en: {
      question: 'When do I get paid?',
      answer: `The organizer pays a ${DEPOSIT_PERCENT}% deposit when they book you, and the balance after you deliver. “Earnings” shows what they have paid and any unpaid balances, which Bunting reminds them of. Tap “Set up payouts” there so that the money can reach you.`,
    },
    es: {
      question: '¿Cuándo cobro?',
      answer: `El organizador paga un anticipo del ${DEPOSIT_PERCENT} % al reservarte, y el saldo cuando realizas el servicio. «Ingresos» muestra lo pagado y los saldos sin pagar, que Bunting le recuerda. Toca allí «Configurar transferencias» para que el dinero te llegue.`,
    },
  },
  {
    id: 'payouts',
    roles: BIDDERS,
    screen: 'Earnings',
    patterns: `payout, create payout, add payout, change payout, payout money, withdraw money,
      withdraw earnings`,
    en: {
      question: 'How do I set up payouts?',
      answer:
        "In “Earnings”, tap “Set up payouts” and enter your details on the payment service's own page. It holds your money until you do. Each payout that it reports then shows there, and “Manage payouts” changes your details.",
    },
    es: {
      question: '¿Cómo configuro las transferencias?',
      answer:
        'En «Ingresos», toca «Configurar transferencias» y escribe tus datos en la página del servicio de pago, que guarda tu dinero hasta entonces. Cada transferencia que comunique aparece allí, y «Gestionar transferencias» cambia tus datos.',
    },
  },
  {
    id: 'providerRecords',
    roles: BIDDERS,
    screen: 'Earnings',
    patterns: 'export, receipt, export pay, export earnings',
    en: {
      question: 'How do I export my earnings?',
      answer:
        "In “Earnings”, tap “Export payments (CSV)”. The file lists each payment and refund, and opens in any spreadsheet. Bunting doesn't make invoices.",
    },
    es: {
      question: '¿Cómo exporto mis ingresos?',
      answer:
        'En «Ingresos», toca «Exportar pagos (CSV)». El archivo incluye cada pago y reembolso, y se abre en cualquier hoja de cálculo. Bunting no emite facturas.',
    },
  },
  {
    id: 'currencies',
    roles: TRADERS,
    screen: 'Home',
    patterns: 'currency, change currency, currency bid, currency event, currency pay',
    en: {
      question: 'Can I use another currency?',
      answer:
        'Each event has a “Currency”, which its organizer can change until the first bid. A provider can bid in another one. Bunting never converts: offers are sorted within their currency, and totals are shown per currency.',
    },
    es: {
      question: '¿Puedo usar otra moneda?',
      answer:
        'Cada evento tiene una «Moneda», que su organizador puede cambiar hasta la primera oferta. Un proveedor puede ofertar en otra. Bunting nunca convierte: las ofertas se ordenan dentro de su moneda y los totales se muestran por moneda.',
    },
  },
  {
    id: 'fees',
    roles: ROLES,
    screen: 'Home',
    patterns: 'fee, fee bunting, bunting price, bunting pay, fee bid, fee publish, fee booking',
    en: {
      question: 'Does Bunting charge a fee?',
      answer:
        'Browsing, publishing events and bidding cost nothing. An organizer pays the price agreed with the provider, and Bunting adds nothing to it.',
    },
    es: {
      question: '¿Bunting tiene alguna comisión?',
      answer:
        'Explorar, publicar eventos y ofertar no cuesta nada. El organizador paga el precio acordado con el proveedor, y Bunting no le añade nada.',
    },
  },
];
