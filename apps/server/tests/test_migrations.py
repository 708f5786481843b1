from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from holt.models.metadata import load_metadata


async def test_migrations_equal_models(session):
    connection = await session.connection()

    differences = await connection.run_sync(
        lambda sync_connection: compare_metadata(
            MigrationContext.configure(sync_connection), load_metadata()
        )
    )

    assert differences == []
