import os

from alembic import context
from sqlalchemy import NullPool, create_engine

from baytain import models
from baytain.models.base import Model
from baytain.module_loading import import_submodules
from baytain.settings import normalize_database_url

import_submodules(models)

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_engine(normalize_database_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Model.metadata)
    with context.begin_transaction():
        context.run_migrations()
