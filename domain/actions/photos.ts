export type PhotoRefusal = never;

export const photoActions = {};
