import { useCallback, useMemo, useState } from "react";

import { useKitchen } from "@/context/KitchenContext";
import { findItem } from "@/domain/pantry";
import { filterItems, type PantryFilter } from "@/domain/pantryGroups";

import { useIsDrawerRouteSelected } from "../useIsDrawerRouteSelected";

interface PantryView extends PantryFilter {
  addedItemId: string | null;
}

const DEFAULT_VIEW: PantryView = { location: "all", query: "", addedItemId: null };

/** The Pantry's filter and its result. Leaving for another drawer screen resets the filter. */
export function usePantryView() {
  const items = useKitchen((kitchen) => kitchen.items);
  const isSelected = useIsDrawerRouteSelected("pantry");
  const [wasSelected, setWasSelected] = useState(isSelected);
  const [view, setView] = useState(DEFAULT_VIEW);
  const { location, query, addedItemId } = view;
  const addedItem = useKitchen((kitchen) =>
    addedItemId === null ? undefined : findItem(kitchen, addedItemId),
  );
  const matchingItems = useMemo(
    () => filterItems(items, { location, query }),
    [items, location, query],
  );
  const resetView = useCallback(
    (itemId: string | null = null) => setView({ ...DEFAULT_VIEW, addedItemId: itemId }),
    [],
  );
  const setFilter = useCallback(
    (filter: Partial<PantryFilter>) =>
      setView((current) => ({ ...current, ...filter, addedItemId: null })),
    [],
  );

  if (isSelected !== wasSelected) {
    setWasSelected(isSelected);
    if (!isSelected) resetView();
  }

  return {
    isEmpty: items.length === 0,
    view,
    matchingItems,
    addedItem,
    setFilter,
    resetView,
  };
}
