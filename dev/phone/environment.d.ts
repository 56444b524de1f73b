declare module '@env' {
  export const BUNTING_PORT: string | undefined;
}
