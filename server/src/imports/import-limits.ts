export const MAX_COLUMN_COUNT = 500;

/** Totals and repeated headers, which a file may hold beyond the limit on students. */
export const MAX_FOOTER_ROW_COUNT = 200;

/** A workbook of 5,000 students with 60 columns unpacks to about a third of this. */
export const MAX_UNPACKED_BYTES = 40 * 1024 * 1024;
export const MAX_WORKBOOK_CELL_COUNT = 5_000_000;

/** Rank mappings travel in the URL, so their number and length are bounded. */
export const MAX_UNKNOWN_RANK_COUNT = 50;
export const MAX_QUOTED_TEXT_LENGTH = 60;

/** These keep the work and the reply linear when a wrong column gives every row one name. */
export const MAX_COMPARED_NAMESAKE_COUNT = 20;
export const MAX_NAMESAKE_CANDIDATE_COUNT = 5;
