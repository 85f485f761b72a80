export { refreshEntitlement as handleCall } from "../entitlements/entitlements";
