import type { ReactElement, ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Heading } from "@/components/ui/Heading";
import { spacing } from "@/styles/metrics";

import { DrawerHeader } from "./DrawerHeader";
import { Screen } from "./Screen";

interface ListScreenProps<Entry> {
  title: string;
  summary: string;
  entries: readonly Entry[];
  getKey(entry: Entry): string;
  renderEntry(entry: Entry): ReactElement;
  /** Shown above the list. */
  children?: ReactNode;
}

/** A drawer screen that consists of a title and a virtualised list. */
export function ListScreen<Entry>({
  title,
  summary,
  entries,
  getKey,
  renderEntry,
  children,
}: ListScreenProps<Entry>) {
  return (
    <Screen header={<DrawerHeader />} isScrollable={false}>
      <View style={styles.inset}>
        <Heading variant="title">{title}</Heading>
        <AppText color="textSecondary">{summary}</AppText>
        {children}
      </View>
      <FlatList
        data={entries}
        keyExtractor={getKey}
        renderItem={({ item }) => <View style={styles.inset}>{renderEntry(item)}</View>}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
