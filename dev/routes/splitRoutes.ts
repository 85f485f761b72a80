/**
 * The routes, split so that a browser compiles only the first screens before it shows them. A phone
 * needs no split, because Hermes reads precompiled bytecode on demand. expo-router's `asyncRoutes`
 * is not used, because it requires app/ to be inside dev/.
 */
import type { RequireContext } from "expo-router";
import { lazy } from "react";

const launchRoutes = require.context("../../app", true, /(_layout|not-found|index|consent)\.tsx$/);
const lazyRoutes = require.context("../../app", true, /\.tsx$/, "lazy");

// `allRoutes` and `lazyRoutes` share every route, so Expo moves them to the common chunk, which
// loads with the page. No screen then needs the network to open.
let loadedRoutes = launchRoutes;
void import("./allRoutes").then(({ allRoutes }) => (loadedRoutes = allRoutes));

function getRoute(path: string): unknown {
  if (loadedRoutes.keys().includes(path)) return loadedRoutes(path);
  return { default: lazy(() => lazyRoutes(path)) };
}

export const splitRoutes: RequireContext = Object.assign(getRoute, lazyRoutes);
