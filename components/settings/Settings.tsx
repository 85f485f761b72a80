import { DrawerHeader } from "@/components/shell/DrawerHeader";
import { Screen } from "@/components/shell/Screen";
import { Heading } from "@/components/ui/Heading";
import { usePendingDeletion } from "@/hooks/settings/usePendingDeletion";

import { AboutSection } from "./AboutSection";
import { CurrencyRow } from "./CurrencyRow";
import { FoodSection } from "./FoodSection";
import { PendingDeletionNotice } from "./PendingDeletionNotice";
import { PrivacySection } from "./PrivacySection";
import { SettingsSection } from "./SettingsSection";
import { SubscriptionRow } from "./SubscriptionRow";

export function Settings() {
  const { pendingDeletion, deleteRemoteData } = usePendingDeletion();

  return (
    <Screen header={<DrawerHeader />}>
      <Heading variant="hero">Settings</Heading>
      {pendingDeletion !== null && (
        <PendingDeletionNotice
          pendingDeletion={pendingDeletion}
          deleteRemoteData={deleteRemoteData}
        />
      )}
      <SettingsSection>
        <SubscriptionRow />
        <CurrencyRow />
      </SettingsSection>
      <FoodSection />
      <PrivacySection deleteRemoteData={deleteRemoteData} />
      <AboutSection />
    </Screen>
  );
}
