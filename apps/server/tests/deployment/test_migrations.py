from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from kalitka.core.database import Model, db


def test_migrations_produce_the_schema_of_the_models(running_app):
    with running_app.app_context(), db.engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Model.metadata)

    assert differences == []
