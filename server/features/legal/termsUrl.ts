/** The path of the page that keeps one version of the terms. */
export const termsUrl = (version: string): string => `/legal/terms/${version}`;
