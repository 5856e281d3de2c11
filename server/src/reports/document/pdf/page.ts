/** In points. The template and the numbering of a merged file must agree on these. */
export const PAGE = { sideMargin: 45, footerBaseline: 30, footerSize: 7 };
