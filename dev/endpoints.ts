/** Addresses of the local services. Shared by the launcher, the dev app and the tests. */
import projectConfig from "@/firebase.json";

export const PROJECT_ID = "demo-crispling";
export const EMULATOR_APP_CONFIG = { projectId: PROJECT_ID, apiKey: "demo-api-key" };
export const LOOPBACK_HOST = "127.0.0.1";

const BASE_PORTS = {
  app: 8081,
  auth: projectConfig.emulators.auth.port,
  functions: projectConfig.emulators.functions.port,
  firestore: projectConfig.emulators.firestore.port,
  standIns: 5055,
  // The Firebase CLI also listens on these.
  firestoreWebsocket: 9150,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
};

export type Service = keyof typeof BASE_PORTS;

export const SERVICES = Object.keys(BASE_PORTS) as Service[];

/** `EXPO_PUBLIC_PORT_OFFSET` shifts every port, so that several environments can run at once. */
export function getPort(service: Service): number {
  return BASE_PORTS[service] + Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0);
}

export function getOrigin(service: Service, host = LOOPBACK_HOST): string {
  return `http://${host}:${getPort(service)}`;
}

/** Request header with an ISO 8601 instant. The dev functions use it as the time of that call. */
export const CLOCK_HEADER = "x-dev-now";
