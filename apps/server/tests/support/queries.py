from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import event

from holt.context import AppContext


@contextmanager
def record_statements(context: AppContext) -> Iterator[list[str]]:
    """Collects the SQL statements that the app runs inside the block."""
    statements: list[str] = []
    engine = context.session_factory.kw["bind"].sync_engine

    def record_statement(statement: str, **_details: object) -> None:
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)


def count_used_connections(context: AppContext) -> int:
    return context.session_factory.kw["bind"].pool.checkedout()
