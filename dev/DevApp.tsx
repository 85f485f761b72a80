import { Root } from "@/Root";
import { openKitchenStore } from "@/store/openKitchenStore";

import { createDevServices } from "./devServices";
import { DevFrame } from "./menu/DevFrame";
import { splitRoutes } from "./routes/splitRoutes";
import { useAreFontsReady } from "./standIns/fonts";

const services = createDevServices();
const store = openKitchenStore(services.storage);

export function DevApp() {
  if (!useAreFontsReady()) return null;
  return (
    <DevFrame storage={services.storage} store={store}>
      <Root routes={splitRoutes} services={services} store={store} />
    </DevFrame>
  );
}
