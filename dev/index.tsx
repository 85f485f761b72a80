import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import { DevApp } from "./DevApp";

const registerApp = () => registerRootComponent(DevApp);

// A style sheet created during the bundle's top-level run makes Chromium parse the whole bundle
// again, for a stack trace. A phone needs the registration before that run ends.
if (Platform.OS === "web") queueMicrotask(registerApp);
else registerApp();
