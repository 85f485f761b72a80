import type { ComponentType } from "react";

import type { LocalDate } from "@/domain/dates";

import type { AppConfig } from "./appConfig";
import type { Backend } from "./backend";
import type { Billing } from "./billing";
import type { Connectivity } from "./connectivity";
import type { CrashReporter } from "./crashReporter";
import type { FileCache } from "./fileCache";
import type { KeyValueStorage } from "./keyValueStorage";
import type { Photos } from "./photos";
import type { Sharing } from "./sharing";
import type { ThumbnailStore } from "./thumbnailStore";

/** Props of a modal calendar that opens when it mounts. */
export interface DatePickerProps {
  title: string;
  initialDate: LocalDate;
  minDate: LocalDate;
  maxDate: LocalDate;
  onConfirm(date: LocalDate): void;
  onCancel(): void;
}

/** Everything outside the app's own code. An entry point builds one and passes it to `Root`. */
export interface Services {
  config: AppConfig;
  storage: KeyValueStorage;
  backend: Backend;
  /** Null: everyone is a free user, and the Paywall says that subscriptions are unavailable. */
  billing: Billing | null;
  /** Null: no thumbnail is stored. */
  thumbnails: ThumbnailStore | null;
  photos: Photos;
  fileCache: FileCache;
  sharing: Sharing;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  openSystemSettings(): Promise<void>;
  DatePicker: ComponentType<DatePickerProps>;
}
