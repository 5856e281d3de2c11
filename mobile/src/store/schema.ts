export type Table = "templates" | "versions";

/** They run in order, once each. One that was released never changes. */
export const MIGRATIONS = [
  `
  create table templates (id text primary key, json text not null);
  create table versions (id text primary key, json text not null);
  `,
];
