// The model restates the product's rules and imports none of them, so a wrong rule cannot pass
// by agreeing with itself.

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const LIVE = ['open', 'booking', 'confirmed'];
export const UNDELIVERED = ['accepted', 'deposit_paid', 'confirmed'];
/** In workflow order. */
export const NOT_CANCELLED = [...UNDELIVERED, 'delivered', 'completed'];
export const CHARGED = ['succeeded', 'refunded'];
