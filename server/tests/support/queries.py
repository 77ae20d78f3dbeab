from sqlalchemy import event, func, select

from baytain.database import db
from tests.support.clients import call_server


def count_queries(prepared_request):
    """Return the number of SQL statements that prepared_request executes."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    db.session.commit()
    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        call_server(prepared_request)
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
    return len(statements)


def count_rows(model, **filters):
    return db.session.scalar(select(func.count(model.id)).filter_by(**filters))
