import { Root } from "@/Root";

import { createDevServices } from "./devServices";
import { DevFrame } from "./menu/DevFrame";

const services = createDevServices();

export function DevApp() {
  return (
    <DevFrame storage={services.storage}>
      <Root services={services} />
    </DevFrame>
  );
}
