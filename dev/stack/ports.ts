export const PROJECT_ID = 'demo-bunting';
export const DEV_PORT = 4300;
export const TEST_PORT = 4600;

/** A stack takes nine ports in a row. */
export function portsFrom(first: number) {
  return {
    web: first,
    auth: first + 1,
    firestore: first + 2,
    functions: first + 3,
    hub: first + 4,
    logging: first + 5,
    firestoreSocket: first + 6,
    eventarc: first + 7,
    tasks: first + 8,
  };
}

export type Ports = ReturnType<typeof portsFrom>;

export const functionsUrlOf = (host: string, ports: Ports) =>
  `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1`;
