from typing import TypeVar

from baytain.database import db
from baytain.models.base import Model

ModelType = TypeVar("ModelType", bound=Model)


def insert_row(row: ModelType) -> ModelType:
    db.session.add(row)
    db.session.flush()
    return row
