import { Redirect } from "expo-router";

import { HomeMascot } from "@/components/mascot/HomeMascot";
import { FirstItemActions } from "@/components/pantry/FirstItemActions";
import { DrawerHeader } from "@/components/shell/DrawerHeader";
import { Screen } from "@/components/shell/Screen";
import { useKitchen } from "@/context/KitchenContext";

import { ActionPills } from "./ActionPills";
import { PantryPreloader } from "./PantryPreloader";
import { SoonestItems } from "./SoonestItems";
import { TonightCard } from "./TonightCard";
import { WeekSummary } from "./WeekSummary";

export function Home() {
  const isFirstLaunch = useKitchen((kitchen) => kitchen.device.consentProvider === null);
  const isEmpty = useKitchen((kitchen) => kitchen.items.length === 0);

  if (isFirstLaunch) return <Redirect href="/consent" />;

  return (
    <Screen header={<DrawerHeader />}>
      <ActionPills />
      <HomeMascot />
      {isEmpty && <FirstItemActions />}
      <WeekSummary />
      <TonightCard />
      <SoonestItems />
      <PantryPreloader />
    </Screen>
  );
}
