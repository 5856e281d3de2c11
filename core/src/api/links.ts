/** Links that open the phone app start with this, then "://". */
export const APP_SCHEME = "fieldwork";
