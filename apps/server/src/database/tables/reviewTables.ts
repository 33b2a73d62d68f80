export type ReviewTables = object;
