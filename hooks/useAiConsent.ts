import { useKitchen } from "@/context/KitchenContext";
import { useServices } from "@/context/ServicesContext";
import { hasAiConsent } from "@/domain/device";

/** Whether photos and food names may be sent to the configured AI provider. */
export function useAiConsent(): boolean {
  const { aiProviderName } = useServices().config;
  return useKitchen((kitchen) => hasAiConsent(kitchen.device, aiProviderName));
}
