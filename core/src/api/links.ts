/** Links that open the phone app start with this, then "://". */
export const APP_SCHEME = "fieldwork";

/** The link that opens a route of the phone app, such as "/forms/42". */
export function appLink(path: string): string {
  return `${APP_SCHEME}:/${path}`;
}
