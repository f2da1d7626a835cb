import sys
from typing import Any

import psycopg
from django.db import connection
from psycopg import sql


def connect_to_maintenance_database() -> psycopg.Connection[Any]:
    """Connect to the `postgres` database of DATABASE_URL's server, or exit with one line."""
    parameters = {**connection.get_connection_params(), "dbname": "postgres", "connect_timeout": 5}
    try:
        return psycopg.connect(**parameters, autocommit=True)
    except psycopg.OperationalError as error:
        sys.exit(f"Cannot connect to PostgreSQL. Start it, or set DATABASE_URL. ({str(error).splitlines()[0]})")


def create_database_if_absent(name: str) -> None:
    with connect_to_maintenance_database() as maintenance:
        if not maintenance.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            maintenance.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
