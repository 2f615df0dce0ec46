import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql://postgres@localhost:5432/jumpbag"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def execute_on_server(database_url: str, statement: str) -> None:
    """Run `statement`, with {} as the quoted database name, on the maintenance database."""
    name = sql.Identifier(make_url(database_url).database or "")
    maintenance_url = replace_database_name(database_url, "postgres")
    with psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5) as connection:
        connection.execute(sql.SQL(statement).format(name))


def create_database_if_missing(database_url: str) -> None:
    try:
        psycopg.connect(database_url, connect_timeout=5).close()
    except psycopg.OperationalError:
        execute_on_server(database_url, "CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database beside the development one, and drop it afterwards."""
    database_url = replace_database_name(get_database_url(), f"jumpbag_test_{uuid4().hex}")
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        execute_on_server(database_url, "DROP DATABASE {} WITH (FORCE)")
