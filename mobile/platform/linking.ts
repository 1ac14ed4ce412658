import type { LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from '../constants/routes';

/** How screens map to a browser's address and history. A phone has neither. */
export const linking: LinkingOptions<StackRoutes> | undefined = undefined;
