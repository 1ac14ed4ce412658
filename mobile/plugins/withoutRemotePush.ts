import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

/**
 * Takes away the entitlement that expo-notifications always adds. Local notifications don't need
 * it, and a free Apple account can't sign an app that has it. A mod that is added earlier runs
 * later, so this one follows those of the config's `plugins`.
 */
export function withoutRemotePush(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (ios) => {
    delete ios.modResults['aps-environment'];
    return ios;
  });
}
