/** Every stated limit of the product, each with its unit. */

export const MEGABYTE = 1024 * 1024;

export const MAX_FIELDS = 2_000;
export const MAX_OPTIONS = 50_000;
export const MAX_TEXT_CHARACTERS = 10_000;
export const MAX_LABEL_CHARACTERS = 10_000;
export const MAX_NAME_CHARACTERS = 200;
export const MAX_REPEAT_ENTRIES = 500;

export const MAX_REQUEST_BYTES = 1 * MEGABYTE;
export const MAX_SUBMISSION_BYTES = 2 * MEGABYTE;
export const MAX_TEMPLATE_BYTES = 10 * MEGABYTE;
export const MAX_IMPORT_BYTES = 10 * MEGABYTE;
export const MAX_UNPACKED_IMPORT_BYTES = 200 * MEGABYTE;
export const MAX_PAGE_ITEMS = 200;

export const MAX_MEDIA_ITEMS = 10;
export const MAX_VIDEO_SECONDS = 60;
export const MAX_AUDIO_SECONDS = 5 * 60;
export const MAX_PHOTO_EDGE_PIXELS = 2048;
export const MAX_MEDIA_BYTES = {
  photo: 20 * MEGABYTE,
  audio: 50 * MEGABYTE,
  video: 500 * MEGABYTE,
};

export const MAX_GOOD_ACCURACY_METRES = 50;

export const MAX_REPORT_SUBMISSIONS = 5_000;
