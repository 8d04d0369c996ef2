"""Whole-database operations. A dump maps each table's name to its rows."""

from sqlalchemy import select

from kalitka.core.database import Model, db
from kalitka.core.redis_client import get_redis


def clear_redis(app):
    with app.app_context():
        get_redis().flushdb()


def clear_database(app):
    with app.app_context(), db.engine.begin() as connection:
        for table in reversed(Model.metadata.sorted_tables):
            connection.execute(table.delete())


def dump_database(app):
    with app.app_context(), db.engine.connect() as connection:
        return {
            table.name: [
                row._asdict()
                for row in connection.execute(select(table).order_by(*table.primary_key))
            ]
            for table in Model.metadata.sorted_tables
        }


def load_dump(app, dump):
    with app.app_context(), db.engine.begin() as connection:
        for table_name, rows in dump.items():
            if rows:
                connection.execute(Model.metadata.tables[table_name].insert(), rows)


def list_changed_tables(app, previous_dump):
    return {name for name, rows in dump_database(app).items() if rows != previous_dump[name]}


def execute_statement(app, statement):
    with app.app_context(), db.engine.begin() as connection:
        connection.execute(statement)
