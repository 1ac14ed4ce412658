import { serverUrl } from '../platform/serverUrl';

/** Completes an address that the server gave relative to itself. */
export function absoluteUrl(url: string): string {
  return url.startsWith('/') ? serverUrl + url : url;
}
