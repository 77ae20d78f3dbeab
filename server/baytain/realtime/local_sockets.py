"""Operations on the sockets that are connected to this process."""

import logging

import gevent
from flask import Flask
from socketio import Server
from sqlalchemy import ARRAY, Text, bindparam, exists, func, select

from baytain.database import db
from baytain.models.accounts import SocketConnection
from baytain.realtime.publishing import socketio

logger = logging.getLogger(__name__)

REVOCATION_CHECK_INTERVAL_SECONDS = 5
# Spreads the reconnections: closing 5,000 sockets takes about 10 seconds.
CLOSE_INTERVAL_SECONDS = 0.002

LOCAL_SOCKET_ID = func.unnest(bindparam("socket_ids", type_=ARRAY(Text))).column_valued()
REVOKED_SOCKETS_STATEMENT = select(LOCAL_SOCKET_ID).where(
    ~exists().where(SocketConnection.socket_id == LOCAL_SOCKET_ID)
)


def close_all_sockets() -> None:
    """Close each transport. The app then reconnects, and fetches what it missed."""
    engine_server = _get_server().eio
    for transport_id in list(engine_server.sockets):
        # disconnect blocks until the client has read its queued packets.
        gevent.spawn(engine_server.disconnect, transport_id)
        gevent.sleep(CLOSE_INTERVAL_SECONDS)


def monitor_revocations(app: Flask) -> None:
    """Disconnect each revoked socket whose disconnect message was lost. Never returns."""
    while True:
        gevent.sleep(REVOCATION_CHECK_INTERVAL_SECONDS)
        try:
            _disconnect_revoked_sockets(app)
        except Exception:
            logger.exception("Revocation check failed")


def _disconnect_revoked_sockets(app: Flask) -> None:
    # The list omits a socket whose connect handler has yet to commit its row.
    socket_ids = [socket_id for socket_id, _ in _get_server().manager.get_participants("/", None)]
    if not socket_ids:
        return
    with app.app_context():
        revoked_ids = db.session.scalars(
            REVOKED_SOCKETS_STATEMENT, {"socket_ids": socket_ids}
        ).all()
    for socket_id in revoked_ids:
        _get_server().disconnect(socket_id, ignore_queue=True)


def _get_server() -> Server:
    # The type stubs omit this attribute.
    return socketio.server  # type: ignore[attr-defined]
