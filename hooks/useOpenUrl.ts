import { openURL } from "expo-linking";

import { useToast } from "@/context/ToastContext";

/** Returns the function that opens `url` outside the app, or shows a toast if nothing can open it. */
export function useOpenUrl(): (url: string) => void {
  const showToast = useToast();
  return (url) => {
    openURL(url).catch(() => showToast({ tone: "error", message: `Couldn't open ${url}` }));
  };
}
