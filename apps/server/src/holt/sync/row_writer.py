"""Writes rows to several tables with one statement, in which PostgreSQL expands them from JSON.

A round trip per table, and binding each row in Python, would each cost more than the edit itself.
"""

from collections.abc import Collection, Mapping
from functools import lru_cache

import orjson
from sqlalchemy import TextClause, text
from sqlalchemy.ext.asyncio import AsyncConnection

from holt.models.base import Base
from holt.sync.working_set import Row

STATEMENT_CACHE_SIZE = 256

RowsByTable = Mapping[type[Base], Collection[Row]]


def build_rows_sql(table_name: str, parameter_name: str) -> str:
    return f"json_populate_recordset(CAST(NULL AS {table_name}), :{parameter_name})"


@lru_cache(STATEMENT_CACHE_SIZE)
def build_insert_sql(model: type[Base]) -> str:
    table_name = model.__tablename__
    # Named, so that a column which a newer process has added gets its default rather than NULL.
    columns = ", ".join(f'"{column.name}"' for column in model.__table__.c)
    rows_sql = build_rows_sql(table_name, f"inserted_{table_name}")
    return f"INSERT INTO {table_name} ({columns}) SELECT {columns} FROM {rows_sql}"


@lru_cache(STATEMENT_CACHE_SIZE)
def build_update_sql(table_name: str, column_names: tuple[str, ...]) -> str:
    assignments = ", ".join(f'"{name}" = item."{name}"' for name in column_names if name != "id")
    # The planner expects 100 rows from JSON, and without the list of ids might scan the table.
    return f"""
        UPDATE {table_name} SET {assignments}
        FROM {build_rows_sql(table_name, f"updated_{table_name}")} AS item
        WHERE {table_name}.id = item.id AND {table_name}.id = ANY(:{table_name}_ids)
    """


@lru_cache(STATEMENT_CACHE_SIZE)
def combine_statements(statements: tuple[str, ...]) -> TextClause:
    steps = ", ".join(f"step_{index} AS ({sql})" for index, sql in enumerate(statements))
    return text(f"WITH {steps} SELECT")


def serialize_rows(rows: Collection[Row]) -> str:
    # orjson does not know asyncpg's subclass of UUID.
    return orjson.dumps(list(rows), default=str).decode()


async def write_rows(
    connection: AsyncConnection, inserted_rows: RowsByTable, updated_rows: RowsByTable
) -> None:
    """A column that an inserted row lacks is NULL. A table's updated rows have the same columns.

    Foreign keys are checked at the end of the statement, so the order of tables does not matter.
    """
    statements = []
    parameters: dict[str, object] = {}
    for model, rows in inserted_rows.items():
        if rows:
            statements.append(build_insert_sql(model))
            parameters[f"inserted_{model.__tablename__}"] = serialize_rows(rows)
    for model, rows in updated_rows.items():
        if rows:
            statements.append(build_update_sql(model.__tablename__, tuple(next(iter(rows)))))
            parameters[f"updated_{model.__tablename__}"] = serialize_rows(rows)
            parameters[f"{model.__tablename__}_ids"] = [row["id"] for row in rows]
    if statements:
        await connection.execute(combine_statements(tuple(statements)), parameters)
