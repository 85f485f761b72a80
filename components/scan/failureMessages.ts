import type { IconName } from "@/components/ui/Icon";
import type { ScanFailure } from "@/hooks/scan/useScanRequest";

interface FailureMessage {
  icon: IconName;
  title: string;
  message: string;
  /** Whether sending the same photo again can help. */
  canRetry?: true;
}

const UNREADABLE_TITLE = "Couldn't read that photo";

export const FAILURE_MESSAGES: Record<ScanFailure, FailureMessage> = {
  offline: {
    icon: "cloud-offline",
    title: "You're offline; connect to scan",
    message: "Nothing has been sent. Your pantry still works offline.",
    canRetry: true,
  },
  "no-food": {
    icon: "search",
    title: "No food found, try a closer photo",
    message: "That didn't use up a scan.",
  },
  unreadable: {
    icon: "alert-circle",
    title: UNREADABLE_TITLE,
    message: "That didn't use up a scan. Try again, or take a clearer photo.",
    canRetry: true,
  },
  timeout: {
    icon: "time",
    title: UNREADABLE_TITLE,
    message: "It took too long, so we stopped. Check your signal and try again.",
    canRetry: true,
  },
  network: {
    icon: "cloud-offline",
    title: UNREADABLE_TITLE,
    message: "We couldn't connect. Check your signal and try again.",
    canRetry: true,
  },
  busy: {
    icon: "hourglass",
    title: "Scanning is very busy",
    message: "That didn't use up a scan. Please try again later.",
    canRetry: true,
  },
  "abuse-cap": {
    icon: "moon",
    title: "That's all the scans for today",
    message: "You've reached the fair-use limit. You can still add food by hand in the Pantry.",
  },
  "daily-limit": {
    icon: "moon",
    title: "You've used today's free scan",
    message: "You get another one tomorrow.",
  },
  invalid: {
    icon: "calendar",
    title: "Check your phone's date",
    message: "It seems to be wrong. Set the date and time automatically, then try again.",
    canRetry: true,
  },
  "result-unsaved": {
    icon: "save",
    title: "We found your food but couldn't keep the list",
    message: "Free some space on your phone, then try again. It won't use another scan.",
    canRetry: true,
  },
  "write-failed": {
    icon: "save",
    title: "Your phone may be full",
    message: "Free some space, then try again.",
    canRetry: true,
  },
  "camera-denied": {
    icon: "camera",
    title: "Camera access is off",
    message: "Turn it on to photograph your food, or choose a photo from your gallery.",
  },
  "camera-missing": {
    icon: "camera",
    title: "No camera app found",
    message: "Choose a photo from your gallery instead.",
  },
  "photo-unavailable": {
    icon: "cloud-download",
    title: "Couldn't open that photo",
    message: "If it's stored in the cloud, download it to your phone first.",
  },
  "unsupported-heic": {
    icon: "image",
    title: "This device can't open that HEIC photo",
    message: "Take a new photo, or choose a JPEG or PNG.",
  },
  "not-an-image": {
    icon: "document",
    title: "That file isn't a picture we can open",
    message: "It may be damaged. Take a new photo, or choose a JPEG or PNG.",
  },
};
