import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

/**
 * Removes the remote push entitlement that expo-notifications always adds. Local notifications do
 * not need it, and a free Apple developer account cannot sign an app that has it.
 */
export function withoutPushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
}
