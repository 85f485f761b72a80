export { AppDrawer as default } from "@/components/shell/AppDrawer";

export const unstable_settings = { anchor: "index" };
