import type { ColumnDefinitionBuilder as Column, Kysely } from 'kysely';

export type Schema = Kysely<unknown>['schema'];

export const primary = (column: Column): Column => column.primaryKey().notNull();
export const required = (column: Column): Column => column.notNull();
export const orElse =
  (value: string | number) =>
  (column: Column): Column =>
    column.notNull().defaultTo(value);

export async function addIndex(schema: Schema, table: string, columns: string[]): Promise<void> {
  await schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns)
    .execute();
}
