import psycopg

from app.core.database import Base


def execute_sql(database_url, statement):
    with psycopg.connect(database_url) as connection:
        cursor = connection.execute(statement)
        return cursor.fetchall() if cursor.description else None


def list_tables_containing(database_url, text):
    """Return the names of the tables that have `text` anywhere in a row."""
    return [
        name
        for name in Base.metadata.tables
        if text in str(execute_sql(database_url, f"SELECT whole_row::text FROM {name} whole_row"))
    ]


def count_blocked_queries(database_url):
    statement = (
        "SELECT pid FROM pg_stat_activity WHERE datname = current_database() "
        "AND wait_event_type = 'Lock'"
    )
    return len(execute_sql(database_url, statement))
