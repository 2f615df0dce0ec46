import os

from alembic import context
from sqlalchemy import NullPool, create_engine

from app.core.database import Base, create_driver_url
from app.registry import import_models_and_tasks

import_models_and_tasks()
database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]

with create_engine(create_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
