export const allRoutes = require.context("../../app");
