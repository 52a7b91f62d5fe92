import { getTableName, is } from 'drizzle-orm';
import { SQLiteTable } from 'drizzle-orm/sqlite-core';

import * as schema from './schema';

type Table = Extract<(typeof schema)[keyof typeof schema], SQLiteTable>;

export type TableName = Table['_']['name'];

export const TABLES: Table[] = Object.values(schema).filter((value): value is Table =>
  is(value, SQLiteTable),
);

export const TABLE_NAMES: TableName[] = TABLES.map((table) => getTableName(table));
