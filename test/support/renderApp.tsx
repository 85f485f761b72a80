import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";

import { SystemDatePicker } from "@/components/item/SystemDatePicker";
import { AppProviders } from "@/components/shell/AppProviders";
import { DEV_APP_CONFIG } from "@/dev/appConfig";
import { createMemoryStorage, toStorageValues } from "@/dev/samples/memoryStorage";
import { BackendError } from "@/services/backend";
import { openKitchenStore } from "@/store/openKitchenStore";
import { KITCHEN_KEY, parseKitchenRecord } from "@/store/storageFormat";

import { buildKitchen } from "./builders";

const createUnreachableCall = () => jest.fn().mockRejectedValue(new BackendError("network"));
const createResolvingCall = (value) => jest.fn().mockResolvedValue(value);

/** Each override is merged into the fake service of the same name, or replaces it if there is none. */
function createFakeServices({ backend, connectivity, fileCache, sharing, ...overrides }) {
  return {
    config: DEV_APP_CONFIG,
    backend: {
      signIn: createResolvingCall("uid-1"),
      analyzePhoto: createUnreachableCall(),
      generateRescue: createUnreachableCall(),
      generatePlan: createUnreachableCall(),
      syncEntitlement: createUnreachableCall(),
      retireIdentity: createResolvingCall(),
      deleteRetiredIdentities: createResolvingCall(),
      hasRetiredIdentities: createResolvingCall(false),
      ...backend,
    },
    connectivity: {
      isOffline: createResolvingCall(false),
      subscribeToReconnect: () => () => {},
      ...connectivity,
    },
    fileCache: {
      purgePhotos: createResolvingCall(),
      purgeExports: createResolvingCall(),
      ...fileCache,
    },
    sharing: { shareImage: createResolvingCall(), shareCsv: createResolvingCall(), ...sharing },
    photos: { getPendingPhoto: createResolvingCall(null) },
    crashReporter: { startReporting: createResolvingCall(), reportError: createResolvingCall() },
    billing: null,
    thumbnails: null,
    openSystemSettings: createResolvingCall(),
    DatePicker: SystemDatePicker,
    ...overrides,
  };
}

/** Renders the real routes at `url`, under fake timers. A null `kitchen` is a fresh install. */
export async function renderApp({ url = "/", kitchen = buildKitchen(), services: overrides } = {}) {
  const storage = createMemoryStorage(kitchen ? await toStorageValues(kitchen) : undefined);
  const services = createFakeServices({ storage, ...overrides });
  const store = openKitchenStore(services.storage);

  renderRouter("./app", {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProviders services={services} store={store}>
        {children}
      </AppProviders>
    ),
  });
  await advanceTime(0);

  const readKitchen = async () =>
    parseKitchenRecord(await services.storage.getItem(KITCHEN_KEY)).kitchen;
  return { services, readKitchen };
}

/** Advances the fake timers and waits for the resulting promises and renders. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the control with this role and accessible name, and waits for its immediate effects. */
export async function pressControl(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export async function typeInField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}
