import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { Root } from "@/Root";

import { createDevServices } from "./devServices";
import { DevFrame } from "./menu/DevFrame";

const services = createDevServices();

registerRootComponent(() => (
  <DevFrame storage={services.storage}>
    <Root services={services} />
  </DevFrame>
));
